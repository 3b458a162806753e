import { listConnections } from '@/database/sharing/connectionRepository';
import { connectionTable } from '@/database/sharing/sharingTables';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Connection } from '@protocol/sharing';

export function useConnections(): Connection[] | undefined {
    return useDatabaseQuery({ queryKey: ['connections'], tables: [connectionTable], query: listConnections });
}

/** Returns the people with whom the user can share. */
export function usePeers(): Connection[] | undefined {
    return useConnections()?.filter((connection) => connection.status === 'accepted');
}
