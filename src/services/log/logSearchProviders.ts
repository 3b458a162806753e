import { anniversaryTable } from '@/database/log/anniversaryTable';
import { logEntryTable } from '@/database/log/logEntryTable';
import { searchAnniversaries, searchLogEntries } from '@/database/log/logSearch';

import type { SearchProvider } from '../search/SearchProvider';

export const logSearchProviders: SearchProvider[] = [
    { kind: 'log', tables: [logEntryTable], listResults: searchLogEntries },
    { kind: 'anniversary', tables: [anniversaryTable], listResults: searchAnniversaries }
];
