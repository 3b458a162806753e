import { saveRecords } from '@/database/records/recordWrites';
import { addDays } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';
import type { LocalReminder } from '@/schemas/reminders/reminder';

import { distributeOverDays, type SeedContext, type Seeder } from './Seeder';

const TEN_YEAR_REMINDER_COUNT = 2000;

type SampleReminder = Partial<LocalReminder> & { title: string; dueOffset: number; leadDayCount?: number };

const sampleReminders: SampleReminder[] = [
    { title: 'Send the meter reading', dueOffset: -1, leadDayCount: 2 },
    { title: 'Call the dentist', dueOffset: 0, time: '15:30' },
    { title: 'Put the bins out', dueOffset: 0, time: '19:00', repeatRule: 'FREQ=WEEKLY' },
    { title: 'Renew passport', dueOffset: 6, leadDayCount: 7 },
    { title: 'Car insurance', dueOffset: 17, leadDayCount: 5, repeatRule: 'FREQ=YEARLY' },
    { title: 'Post the birthday card', dueOffset: -3, done: true }
];

function buildReminder({ transaction }: SeedContext, sample: SampleReminder, dueDate: Day): LocalReminder {
    const startDate = addDays(dueDate, -(sample.leadDayCount ?? 0));
    return {
        id: transaction.generateId(),
        startDate,
        dueDate,
        anchorDate: dueDate,
        time: null,
        repeatRule: null,
        done: false,
        ...sample
    };
}

export const reminderSeeder: Seeder = {
    seedSample(context) {
        const reminders = sampleReminders.map((sample) =>
            buildReminder(context, sample, addDays(context.today, sample.dueOffset))
        );
        return saveRecords(context.transaction, 'reminder', reminders);
    },
    seedHistory(context, days) {
        const reminders = distributeOverDays(days, TEN_YEAR_REMINDER_COUNT).map((day) => ({
            ...buildReminder(context, context.random.pickItem(sampleReminders), day),
            repeatRule: null,
            done: day < context.today
        }));
        return saveRecords(context.transaction, 'reminder', reminders);
    }
};
