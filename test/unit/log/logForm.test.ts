import type { LogFormValues } from '@/domain/log/LogTypeRule';
import { buildLogFormValues } from '@/domain/log/logForm';
import { describeLogEntry, formatEntryValue } from '@/domain/log/logTypeRules';
import type { LogType } from '@/schemas/log/logType';

import { buildLogEntry, metricUnits, parseLogForm } from '../../support/logBuilders';

function getFirstError(type: LogType, values: Partial<LogFormValues>) {
    const issue = parseLogForm(type, values).error?.issues[0];
    return issue && { field: issue.path[0], message: issue.message };
}

describe('weight', () => {
    it('reads a decimal comma', () => {
        expect(buildLogEntry('weight', { valueNum: '48,5' })).toMatchObject({ valueNum: 48.5 });
    });

    it.each(['1', '500', ' 68.4 '])('accepts "%s"', (valueNum) => {
        expect(getFirstError('weight', { valueNum })).toBeUndefined();
    });

    it.each(['', '0.9', '500.1', '-70', '7e1', '70kg', '1,2,3'])('refuses "%s" and names the range', (valueNum) => {
        expect(getFirstError('weight', { valueNum })).toEqual({
            field: 'valueNum',
            message: 'Enter a weight from 1 to 500.'
        });
    });

    it('reopens 151 lb as typed, also after the setting changes to kilograms', () => {
        const entry = buildLogEntry('weight', { valueNum: '151', unit: 'lb' });

        const values = buildLogFormValues(
            { type: 'weight', day: entry.day, entry, previousEntry: null },
            { time: '12:00', timeZone: 'UTC', unit: 'kg' }
        );

        expect(values).toMatchObject({ valueNum: '151', unit: 'lb' });
    });

    it.each([
        ['lb', '151 lb'],
        ['kg', '68.5 kg']
    ] as const)('displays 151 lb in %s as %s', (weightUnit, expectedText) => {
        const entry = buildLogEntry('weight', { valueNum: '151', unit: 'lb' });

        expect(formatEntryValue(entry, { ...metricUnits, weightUnit })).toBe(expectedText);
    });
});

describe('blood pressure', () => {
    const reading = { systolic: '120', diastolic: '80' };

    it.each([
        ['systolic', '49'],
        ['systolic', '261'],
        ['systolic', '120.5'],
        ['diastolic', '29'],
        ['diastolic', '201'],
        ['pulse', '19'],
        ['pulse', '251']
    ])('refuses a %s of %s on that field', (field, text) => {
        expect(getFirstError('bloodPressure', { ...reading, [field]: text })?.field).toBe(field);
    });

    it('refuses equal pressures', () => {
        expect(getFirstError('bloodPressure', { systolic: '90', diastolic: '90' })?.message).toBe(
            'Systolic must be higher than diastolic.'
        );
    });

    it('stores an empty pulse as null', () => {
        expect(buildLogEntry('bloodPressure', reading)).toMatchObject({ systolic: 120, diastolic: 80, pulse: null });
    });
});

describe('steps', () => {
    it.each([
        ['0', 0],
        ['8,214', 8214],
        ['8.214', 8214],
        ['200000', 200_000]
    ])('reads "%s" as %d', (valueNum, expectedCount) => {
        expect(buildLogEntry('steps', { valueNum })).toMatchObject({ valueNum: expectedCount });
    });

    it.each(['', '200001', '12,5'])('refuses "%s"', (valueNum) => {
        expect(getFirstError('steps', { valueNum })?.message).toBe('Steps must be a whole number from 0 to 200,000.');
    });
});

describe('sleep', () => {
    it('belongs to the day on which it ends', () => {
        expect(buildLogEntry('sleep', { day: '2027-01-12', bedTime: '23:00', time: '07:00' })).toMatchObject({
            day: '2027-01-12',
            sleepStart: '2027-01-11T23:00:00.000Z',
            durationMin: 480
        });
    });

    it.each([
        ['2027-03-28', 420],
        ['2027-10-31', 540]
    ])('measures elapsed time when the clocks change on %s', (day, durationMin) => {
        expect(buildLogEntry('sleep', { day, bedTime: '23:00', time: '07:00' })).toMatchObject({ durationMin });
    });

    it('refuses a duration of zero', () => {
        expect(getFirstError('sleep', { bedTime: '07:00', time: '07:00' })?.message).toBe(
            'The two times cannot be the same.'
        );
    });

    it('refuses more than 24 hours', () => {
        expect(getFirstError('sleep', { day: '2027-10-31', bedTime: '07:30', time: '07:00' })?.message).toBe(
            'Sleep can last at most 24 hours.'
        );
    });

    it('keeps the times of the zone in which it was logged', () => {
        const entry = buildLogEntry('sleep', { bedTime: '23:00', time: '07:00', timeZone: 'Pacific/Auckland' });

        expect(describeLogEntry(entry, metricUnits)).toBe('23:00 – 07:00');
    });
});
