import { listInkConflicts } from '@/database/ink/inkConflictRepository';
import { inkConflictTable } from '@/database/ink/inkConflictTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Day } from '@/schemas/fields';
import type { InkConflict } from '@/schemas/ink/inkConflict';

export function useInkConflicts(day: Day): InkConflict[] | undefined {
    return useDatabaseQuery({
        queryKey: ['inkConflicts', day],
        tables: [inkConflictTable],
        query: (orm) => listInkConflicts(orm, day)
    });
}
