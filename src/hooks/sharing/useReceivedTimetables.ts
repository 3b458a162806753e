import {
    listReceivedTimetables,
    type ReceivedTimetable,
    receivedTimetableTables
} from '@/database/sharing/receivedShareRepository';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';

export function useReceivedTimetables(): ReceivedTimetable[] | undefined {
    return useDatabaseQuery({
        queryKey: ['receivedTimetables'],
        tables: receivedTimetableTables,
        query: listReceivedTimetables
    });
}
