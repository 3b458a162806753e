import type { WidgetName } from '@/constants/widgetNames';
import { findWidgetContent, type WidgetOptions } from '@/domain/widgets/buildWidgetSnapshot';

import { buildTestWidgetSnapshot, widgetRecords } from '../../support/buildTestWidgetSnapshot';

async function getContentAt(name: WidgetName, instant: string, options: Partial<WidgetOptions> = {}) {
    return findWidgetContent(await buildTestWidgetSnapshot(widgetRecords, options), name, Date.parse(instant));
}

it.each([
    ['2027-03-10T23:59-05:00', '1 day', 'Finals'],
    ['2027-03-11T00:05-05:00', 'Today', 'Finals'],
    ['2027-03-12T00:05-05:00', '8 days', 'Oral'],
    ['2027-03-15T00:05-04:00', '5 days', 'Oral']
])('at %s, without the app, counts "%s" to %s', async (instant, value, detail) => {
    expect(await getContentAt('ExamWidget', instant)).toMatchObject({ value, detail });
});

it('lists undone tasks before done ones', async () => {
    expect(await getContentAt('TasksWidget', '2027-03-10T12:00-05:00')).toMatchObject({
        summary: '1 of 2 done',
        rows: [{ text: 'Pay rent' }, { text: 'Water plants' }]
    });
});

it("shows the next day's tasks after midnight and counts the rest as overdue", async () => {
    expect(await getContentAt('TasksWidget', '2027-03-11T00:05-05:00')).toMatchObject({
        summary: '0 of 1 done · 1 overdue',
        rows: [{ text: 'Pack bag' }]
    });
});

it('advances to the next month, in the chosen week order', async () => {
    const content = await getContentAt('MonthWidget', '2027-04-01T00:05-04:00', { weekStart: 7 });

    expect(content).toHaveProperty('rows.1', ['', '', '', '', '1', '2', '3']);
});

it('asks to be refreshed when its timeline runs out', async () => {
    expect(await getContentAt('MonthWidget', '2027-04-10T00:05-04:00')).toMatchObject({
        detail: 'Open the app to refresh'
    });
});

it.each([
    [false, 'Weight'],
    [true, '68.4 kg']
])('with showsWeightOnLockScreen %s, puts "%s" on the lock screen', async (showsWeightOnLockScreen, expectedValue) => {
    const content = await getContentAt('WeightWidget', '2027-03-10T12:00-05:00', { showsWeightOnLockScreen });

    expect(content?.lockScreen.value).toBe(expectedValue);
});
