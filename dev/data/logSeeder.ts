import round from 'lodash/round';

import { MINUTES_PER_HOUR } from '@/constants/time';
import { saveRecords } from '@/database/records/recordWrites';
import { addDays, countDaysBetween, DAY_FORMAT, listDays } from '@/domain/dates/days';
import { convertMinutesToTime } from '@/domain/dates/times';
import { calculateSleepSpan } from '@/domain/log/rules/sleepRule';
import { buildStepsEntry } from '@/domain/log/rules/stepsRule';
import { getWindowRange } from '@/domain/log/statistics';
import { dayjs } from '@/lib/dayjs';
import type { Day } from '@/schemas/fields';
import { type CommonLogFields, type LogEntry, workoutKinds } from '@/schemas/log/logEntry';

import { distributeOverDays, type SeedContext, type Seeder } from './Seeder';
import { storeSamplePhotos } from './storeSamplePhotos';

const SAMPLE_DAY_COUNT = 45;

const sampleAnniversaries = [
    { title: 'Wedding anniversary', offset: 19, yearCount: 5, yearly: true },
    { title: 'Mum’s birthday', offset: 54, yearCount: 63, yearly: true },
    { title: 'Trip to Lisbon', offset: 96, yearCount: 0, yearly: false },
    { title: 'Moved house', offset: -130, yearCount: 2, yearly: false }
];

/** Returns a generator of plausible entries for each log type but photos. */
function createEntryBuilders({ transaction, random, timeZone, today }: SeedContext) {
    function buildCommonFields(day: Day, hour: number): CommonLogFields {
        const time = convertMinutesToTime(hour * MINUTES_PER_HOUR + random.pickInteger(0, 11) * 5);
        return { id: transaction.generateId(), day, time, note: '', source: 'manual' };
    }

    return {
        buildWeight(day: Day): LogEntry {
            const trend = 68.4 + 3 * Math.sin(countDaysBetween(day, today) / 70);
            const valueNum = round(trend + random.pickInteger(-2, 2) / 10, 1);
            return { ...buildCommonFields(day, 7), type: 'weight', unit: 'kg', valueNum };
        },
        buildPressure: (day: Day, hour: number): LogEntry => ({
            ...buildCommonFields(day, hour),
            type: 'bloodPressure',
            systolic: random.pickInteger(116, 130),
            diastolic: random.pickInteger(74, 84),
            pulse: random.pickInteger(58, 74)
        }),
        buildSteps: (day: Day): LogEntry => buildStepsEntry(day, random.pickInteger(4000, 13_000), 'health'),
        buildSleep(day: Day): LogEntry {
            const commonFields = buildCommonFields(day, 6);
            const bedTime = random.pickItem(['22:30', '22:50', '23:10', '23:35', '00:15']);
            return { ...commonFields, type: 'sleep', ...calculateSleepSpan({ ...commonFields, bedTime, timeZone }) };
        },
        buildWorkout: (day: Day): LogEntry => ({
            ...buildCommonFields(day, 18),
            type: 'workout',
            workoutKind: random.pickItem(workoutKinds),
            durationMin: random.pickInteger(4, 14) * 5
        })
    };
}

export const logSeeder: Seeder = {
    async seedSample(context) {
        const { transaction, today, random } = context;
        const builders = createEntryBuilders(context);
        const pastDays = listDays(getWindowRange(addDays(today, -1), SAMPLE_DAY_COUNT));
        const pickDays = (probability: number) => pastDays.filter(() => random.pickBoolean(probability));

        await saveRecords(transaction, 'logEntry', [
            ...[...pickDays(0.6), today].map((day) => builders.buildWeight(day)),
            ...[...pickDays(0.5), today].map((day) => builders.buildPressure(day, 7)),
            ...pickDays(0.3).map((day) => builders.buildPressure(day, 21)),
            ...[...pickDays(0.6), today].map((day) => builders.buildSteps(day)),
            ...[...pickDays(0.6), today].map((day) => builders.buildSleep(day)),
            ...pickDays(0.35).map((day) => builders.buildWorkout(day)),
            ...(await storeSamplePhotos(context))
        ]);
        const anniversaries = sampleAnniversaries.map(({ offset, yearCount, ...fields }) => ({
            ...fields,
            id: transaction.generateId(),
            date: dayjs(addDays(today, offset)).subtract(yearCount, 'year').format(DAY_FORMAT)
        }));
        await saveRecords(transaction, 'anniversary', anniversaries);
    },

    /** Ten years hold 20,000 entries: five a day and 1,750 workouts. */
    async seedHistory(context, days) {
        const builders = createEntryBuilders(context);
        await saveRecords(context.transaction, 'logEntry', [
            ...days.flatMap((day) => [
                builders.buildWeight(day),
                builders.buildPressure(day, 7),
                builders.buildPressure(day, 21),
                builders.buildSteps(day),
                builders.buildSleep(day)
            ]),
            ...distributeOverDays(days, 1750).map((day) => builders.buildWorkout(day))
        ]);
    }
};
