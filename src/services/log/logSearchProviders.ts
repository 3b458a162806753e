import type { SearchProvider } from '../search/SearchProvider';

import { anniversaryTable } from '@/database/log/anniversaryTable';
import { logEntryTable } from '@/database/log/logEntryTable';
import { searchAnniversaries, searchLogEntries } from '@/database/log/logSearch';

export const logSearchProviders: SearchProvider[] = [
    { kind: 'log', tables: [logEntryTable], listResults: searchLogEntries },
    { kind: 'anniversary', tables: [anniversaryTable], listResults: searchAnniversaries }
];
