import type { Database } from '@/database/Database';
import { addDays, listDays } from '@/domain/dates/days';
import { convertEpochToLocal } from '@/domain/dates/timeZones';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Clock } from '@/platform/clock/Clock';

import { TEN_YEAR_DAY_COUNT } from './Seeder';
import { createRandom } from './createRandom';
import { diarySeeder } from './diarySeeder';
import { eventSeeder } from './eventSeeder';
import { logSeeder } from './logSeeder';
import { noteSeeder } from './noteSeeder';
import { reminderSeeder } from './reminderSeeder';
import { schoolSeeder } from './schoolSeeder';
import { taskSeeder } from './taskSeeder';

/** `one-month` fills the weeks on screen as densely as `ten-years`, as its baseline in benchmarks. */
export const dataSets = ['sample', 'one-month', 'ten-years'] as const;

export type DataSet = (typeof dataSets)[number];

const RANDOM_SEED = 20_270_114;
const FUTURE_DAY_COUNT = 45;
const historyDayCounts = { 'one-month': 2 * FUTURE_DAY_COUNT, 'ten-years': TEN_YEAR_DAY_COUNT };

const seeders = [eventSeeder, taskSeeder, diarySeeder, logSeeder, noteSeeder, schoolSeeder, reminderSeeder];

export async function seedDatabase(
    database: Database,
    dataSet: DataSet,
    clock: Clock,
    platform?: PlatformServices
): Promise<void> {
    const timeZone = clock.getTimeZone();
    const today = convertEpochToLocal(clock.getCurrentTime(), timeZone).day;
    const lastDay = addDays(today, FUTURE_DAY_COUNT);
    const days =
        dataSet === 'sample' ? null : listDays({ firstDay: addDays(lastDay, 1 - historyDayCounts[dataSet]), lastDay });
    for (const seeder of seeders) {
        await database.runTransaction((transaction) => {
            const context = { transaction, today, timeZone, platform, random: createRandom(RANDOM_SEED) };
            return days ? seeder.seedHistory(context, days) : seeder.seedSample(context);
        });
    }
}
