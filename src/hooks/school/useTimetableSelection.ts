import type { Orm } from '@/database/Database';
import { findTimetableContent, listTimetables, type TimetableContent } from '@/database/school/timetableRepository';
import {
    listReceivedTimetables,
    type ReceivedTimetable,
    receivedTimetableTables
} from '@/database/sharing/receivedShareRepository';
import { findCurrentTimetable } from '@/domain/school/terms';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import type { Timetable } from '@/schemas/school/timetable';

import { timetableContentTables } from './useTimetableContent';

export interface TimetableSelection {
    ownTimetables: Timetable[];
    receivedTimetables: ReceivedTimetable[];
    /** Null when there is no timetable at all. */
    selected: TimetableContent | ReceivedTimetable | null;
}

async function loadSelection(orm: Orm, selectedId: string | undefined, today: Day): Promise<TimetableSelection> {
    const ownTimetables = await listTimetables(orm);
    const receivedTimetables = await listReceivedTimetables(orm);
    const ownTimetable =
        ownTimetables.find(({ id }) => id === selectedId) ?? findCurrentTimetable(ownTimetables, today);
    const selected =
        receivedTimetables.find(({ timetable }) => timetable.id === selectedId) ??
        (ownTimetable && (await findTimetableContent(orm, ownTimetable.id))) ??
        receivedTimetables[0];
    return { ownTimetables, receivedTimetables, selected: selected ?? null };
}

/** Selects the timetable `selectedId`, or else the user's current term, or else one that is shared with them. */
export function useTimetableSelection(selectedId: string | undefined): TimetableSelection | undefined {
    const today = useToday();
    return useDatabaseQuery({
        queryKey: ['timetableSelection', selectedId, today],
        tables: [...timetableContentTables, ...receivedTimetableTables],
        query: (orm) => loadSelection(orm, selectedId, today),
        keepsPreviousResult: true
    });
}
