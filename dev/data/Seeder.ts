import type { Transaction } from '@/database/Database';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Day } from '@/schemas/fields';

import type { Random } from './createRandom';

export interface SeedContext {
    transaction: Transaction;
    today: Day;
    timeZone: string;
    random: Random;
    /** For seeding files. Absent in Node. */
    platform?: PlatformServices;
}

/** Adds one area's records to the development data sets. */
export interface Seeder {
    /** A believable month around `today`. */
    seedSample: (context: SeedContext) => Promise<void>;
    /** Generated records at a fixed density per day, so that a month is equally full for any number of `days`. */
    seedHistory: (context: SeedContext, days: Day[]) => Promise<void>;
}

export const TEN_YEAR_DAY_COUNT = 3650;

/** Returns the day of each record, evenly spread at the density of `tenYearCount` records in ten years. */
export function distributeOverDays(days: Day[], tenYearCount: number): Day[] {
    const countBefore = (dayIndex: number) => Math.floor((dayIndex * tenYearCount) / TEN_YEAR_DAY_COUNT);
    return days.flatMap((day, index) => Array<Day>(countBefore(index + 1) - countBefore(index)).fill(day));
}
