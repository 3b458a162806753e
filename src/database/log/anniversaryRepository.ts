import { getTableColumns, inArray } from 'drizzle-orm';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import type { DayRange } from '@/domain/dates/days';
import { addMonths, countMonthsBetween, getMonth } from '@/domain/dates/months';
import { getMonthOfYear } from '@/domain/log/anniversaries';
import type { Anniversary } from '@/schemas/log/anniversary';

import type { Orm } from '../Database';

import { anniversaryTable } from './anniversaryTable';

const { monthOfYear, searchText, ...anniversaryColumns } = getTableColumns(anniversaryTable);

export function listAnniversaries(orm: Orm): Promise<Anniversary[]> {
    return orm.select(anniversaryColumns).from(anniversaryTable).orderBy(anniversaryTable.title);
}

/** Returns every anniversary that can have an occurrence in the range. */
export function listAnniversariesNearRange(orm: Orm, { firstDay, lastDay }: DayRange): Promise<Anniversary[]> {
    const firstMonth = getMonth(firstDay);
    const monthCount = countMonthsBetween(firstMonth, getMonth(lastDay)) + 1;
    const months = uniq(range(monthCount).map((index) => getMonthOfYear(addMonths(firstMonth, index))));
    return orm.select(anniversaryColumns).from(anniversaryTable).where(inArray(monthOfYear, months));
}
