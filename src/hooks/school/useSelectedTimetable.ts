import { useEffect, useState } from 'react';

import { findTimetableContent, listTimetables } from '@/database/school/timetableRepository';
import { findCurrentTimetable } from '@/domain/school/terms';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useAppServices } from '@/hooks/useAppServices';
import { useToday } from '@/hooks/useClock';

import { timetableContentTables } from './useTimetableContent';

/** Selects the current term until the user chooses or creates another timetable. `content` is null if there is none. */
export function useSelectedTimetable() {
    const { database } = useAppServices();
    const today = useToday();
    const [selectedId, setSelectedId] = useState<string | null>(null);

    useEffect(
        () =>
            database.subscribeToChanges(({ recordChanges }) => {
                const creations = recordChanges.filter(({ type, before }) => type === 'timetable' && before === null);
                // Several at once come from a restored backup.
                if (creations.length === 1) {
                    setSelectedId(creations[0]?.id ?? null);
                }
            }),
        [database]
    );

    const selection = useDatabaseQuery({
        queryKey: ['selectedTimetable', selectedId, today],
        tables: timetableContentTables,
        async query(orm) {
            const timetables = await listTimetables(orm);
            const timetable = timetables.find(({ id }) => id === selectedId) ?? findCurrentTimetable(timetables, today);
            return { timetables, content: timetable ? await findTimetableContent(orm, timetable.id) : null };
        },
        keepsPreviousResult: true
    });

    return { timetables: selection?.timetables ?? [], content: selection?.content, selectTimetable: setSelectedId };
}
