import sortBy from 'lodash/sortBy';

import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { listLoggedTypesByDay } from '@/database/log/logEntryRepository';
import { logEntryTable } from '@/database/log/logEntryTable';
import { getLogCategoryId } from '@/domain/log/logColors';
import { logTypes } from '@/schemas/log/logType';

import type { DayMarkerProvider } from '../calendar/DayMarkerProvider';

export const logMarkerProvider: DayMarkerProvider = {
    tables: [logEntryTable],
    async listMarkers(orm, range, categoriesById) {
        const loggedTypes = await listLoggedTypesByDay(orm, range);
        return sortBy(loggedTypes, ({ type }) => logTypes.indexOf(type)).map(({ day, type }) => ({
            day,
            kind: type,
            color: categoriesById.get(getLogCategoryId(type))?.color ?? UNCATEGORIZED_COLOR
        }));
    }
};
