import { listAnniversaries } from '@/database/log/anniversaryRepository';
import { anniversaryTable } from '@/database/log/anniversaryTable';
import { groupAnniversaries } from '@/domain/log/anniversaries';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';

/** Returns the result of `groupAnniversaries` for today. */
export function useAnniversaryGroups() {
    const today = useToday();
    return useDatabaseQuery({
        queryKey: ['anniversaryGroups', today],
        tables: [anniversaryTable],
        query: async (orm) => groupAnniversaries(await listAnniversaries(orm), today)
    });
}
