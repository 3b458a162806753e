import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import type { Clock } from '@/platform/clock/Clock';

import { openNodeSqlConnection } from './openNodeSqlConnection';

const utcClock: Clock = { getCurrentTime: () => Date.now(), getTimeZone: () => 'UTC' };

/** Opens the app's database, migrated and empty, in Node's memory. */
export function openNodeDatabase(clock: Clock = utcClock): Promise<Database> {
    return openDatabase({ clock, generateId: randomUUID, openSqlConnection: async () => openNodeSqlConnection() });
}
