import memoize from 'lodash/memoize';

import { palette } from '@/constants/palette';
import type { LogType } from '@/schemas/log/logType';

import { getDefaultCategoryId } from '../settings/defaultCategories';

export const ANNIVERSARY_COLOR = palette.red;

/** Returns the id of the category that gives `type` its colour. */
export const getLogCategoryId = memoize((type: LogType) => getDefaultCategoryId('log', type));

/** The first series has the type's own colour, and a second one always differs from it. */
export function getSeriesColor(typeColor: string, seriesIndex: number): string {
    if (seriesIndex === 0) {
        return typeColor;
    }
    return typeColor === palette.blue ? palette.red : palette.blue;
}
