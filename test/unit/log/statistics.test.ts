import { calculateTicks, findNearestSampleIndex, layOutChart, smoothLine } from '@/domain/log/chartLayout';
import { metrics } from '@/domain/log/logTypeRules';
import { buildStepsEntry } from '@/domain/log/rules/stepsRule';
import { getWindowRange, type Sample, summarizeSamples } from '@/domain/log/statistics';
import { summarizeRecentEntries } from '@/domain/log/summarizeRecentEntries';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { MetricType } from '@/schemas/log/logType';
import { loadSamples } from '@/services/log/logQueries';

import { buildDiaryEntry, buildLogEntry, metricUnits } from '../../support/logBuilders';
import { openTestDatabase, type TestRecords } from '../../support/openTestDatabase';

const week = getWindowRange('2027-01-14', 7);

async function loadWeekSamples(type: MetricType, records: TestRecords): Promise<Sample[]> {
    const database = await openTestDatabase(records);
    return database.runQuery((orm) => loadSamples(orm, type, week, metricUnits));
}

function buildWeight(day: Day, valueNum: string, time = '07:40'): LogEntry {
    return buildLogEntry('weight', { day, valueNum, time });
}

describe('samples', () => {
    it('cover the seven days that end today', async () => {
        const logEntry = ['2027-01-07', '2027-01-08', '2027-01-14', '2027-01-15'].map((day) => buildWeight(day, '70'));

        const samples = await loadWeekSamples('weight', { logEntry });

        expect(samples.map(({ day }) => day)).toEqual(['2027-01-08', '2027-01-14']);
    });

    it('add a nap to the night that ended on the same day', async () => {
        const night = buildLogEntry('sleep', { day: '2027-01-12', bedTime: '23:00', time: '06:00' });
        const nap = buildLogEntry('sleep', { day: '2027-01-12', bedTime: '14:00', time: '15:00' });

        const samples = await loadWeekSamples('sleep', { logEntry: [night, nap] });

        expect(samples).toEqual([{ day: '2027-01-12', time: null, values: [480] }]);
    });

    it('skip diary entries without a mood', async () => {
        const diaryEntry = [
            buildDiaryEntry('2027-01-12', { mood: 4 }),
            buildDiaryEntry('2027-01-13', { text: 'Rain' })
        ];

        expect(await loadWeekSamples('mood', { diaryEntry })).toEqual([{ day: '2027-01-12', time: null, values: [4] }]);
    });
});

describe('the summary', () => {
    it('averages daily mean weights and ignores empty days', async () => {
        const logEntry = [
            buildWeight('2027-01-10', '70'),
            buildWeight('2027-01-10', '72'),
            buildWeight('2027-01-14', '68')
        ];

        const samples = await loadWeekSamples('weight', { logEntry });

        expect(summarizeSamples(samples, 1)).toEqual({ average: [69.5], minimum: [68], maximum: [71] });
    });

    it('counts each blood pressure reading', async () => {
        const logEntry = [
            buildLogEntry('bloodPressure', { day: '2027-01-13', systolic: '110', diastolic: '80' }),
            buildLogEntry('bloodPressure', { day: '2027-01-13', systolic: '120', diastolic: '70' }),
            buildLogEntry('bloodPressure', { day: '2027-01-14', systolic: '160', diastolic: '90' })
        ];

        const samples = await loadWeekSamples('bloodPressure', { logEntry });

        expect(summarizeSamples(samples, 0)).toEqual({ average: [130, 80], minimum: [110, 70], maximum: [160, 90] });
    });

    it('counts a day logged with zero steps', async () => {
        const logEntry = [buildStepsEntry('2027-01-13', 0, 'manual'), buildStepsEntry('2027-01-14', 9000, 'manual')];

        expect(summarizeSamples(await loadWeekSamples('steps', { logEntry }), 0)?.average).toEqual([4500]);
    });

    it('is null without samples', () => {
        expect(summarizeSamples([], 0)).toBeNull();
    });
});

describe('the weight card', () => {
    it.each([
        ['2027-01-07', '69', '0.6 kg less than last week'],
        ['2027-01-01', '68', '0.4 kg more than last week'],
        ['2027-01-07', '68.4', 'Same as last week'],
        ['2027-01-08', '69', '07:40']
    ])('describes 68.4 kg after a reading on %s of %s kg as "%s"', (day, valueNum, expectedText) => {
        const entries = [buildWeight(day, valueNum), buildWeight('2027-01-14', '68.4')];

        expect(summarizeRecentEntries(entries, metricUnits)?.description).toBe(expectedText);
    });

    it('shows the latest reading of the day', () => {
        const entries = [buildWeight('2027-01-14', '68'), buildWeight('2027-01-14', '69', '21:00')];

        expect(summarizeRecentEntries(entries, metricUnits)?.valueParts).toEqual([{ amount: '69', unit: 'kg' }]);
    });
});

describe('the chart', () => {
    const size = { width: 700, height: 116 };
    const samples: Sample[] = [
        { day: '2027-01-08', time: null, values: [1] },
        { day: '2027-01-14', time: null, values: [4] }
    ];

    it.each([
        [[74, 134], 0, [60, 80, 100, 120, 140]],
        [[68.1, 69.4], 1, [68, 68.5, 69, 69.5]],
        [[68.4], 1, [64, 66, 68, 70, 72]],
        [[0], 0, [0, 1]]
    ])('encloses %j in round ticks', (values, precision, expectedTicks) => {
        expect(calculateTicks(values, precision)).toEqual(expectedTicks);
    });

    it('positions samples by date, with gaps for empty days', () => {
        expect(layOutChart(samples, week, metrics.mood, size).lines).toEqual([
            [
                { x: 50, y: 108 },
                { x: 650, y: 33 }
            ]
        ]);
    });

    it('smooths a peak over its neighbours', () => {
        const points = [0, 6, 0].map((y, x) => ({ x, y }));

        expect(smoothLine(points, 1).map(({ y }) => y)).toEqual([3, 2, 3]);
    });

    it('selects the sample nearest to a touch', () => {
        expect(findNearestSampleIndex(layOutChart(samples, week, metrics.mood, size), 400)).toBe(1);
    });
});
