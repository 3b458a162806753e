import { loadWidgetData } from '@/database/widgets/loadWidgetData';
import { buildWidgetSnapshot, type WidgetOptions } from '@/domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@/schemas/widgets/widgetSnapshot';

import { buildTask } from './builders';
import { buildLogEntry, metricUnits } from './logBuilders';
import { openTestDatabase, type TestRecords } from './openTestDatabase';
import { buildExam } from './schoolBuilders';

/** Returns the snapshot that the app publishes for `records` on 10 March 2027 in New York. */
export async function buildTestWidgetSnapshot(
    records: TestRecords,
    options: Partial<WidgetOptions> = {}
): Promise<WidgetSnapshot> {
    const database = await openTestDatabase(records);
    const data = await database.runQuery((orm) => loadWidgetData(orm, '2027-03-10'));
    return buildWidgetSnapshot(data, 'America/New_York', {
        ...metricUnits,
        weekStart: 1,
        colorTheme: 'emerald',
        widgetDesign: 'classic',
        showsWeightOnLockScreen: false,
        ...options
    });
}

export const widgetRecords = {
    task: [
        buildTask({ title: 'Water plants', day: '2027-03-10', done: true }),
        buildTask({ title: 'Pay rent', day: '2027-03-10', order: 1 }),
        buildTask({ title: 'Pack bag', day: '2027-03-11' })
    ],
    exam: [buildExam({ title: 'Finals', date: '2027-03-11' }), buildExam({ title: 'Oral', date: '2027-03-20' })],
    logEntry: [
        buildLogEntry('weight', { day: '2027-03-08', valueNum: '69' }),
        buildLogEntry('weight', { day: '2027-03-10', valueNum: '68.4' })
    ]
} satisfies TestRecords;
