import type { Transaction } from '@/database/Database';
import { findRecord } from '@/database/records/recordReads';
import { deleteRecords, saveRecords } from '@/database/records/recordWrites';
import { revertChanges } from '@/database/records/revertChanges';
import { advanceReminder } from '@/domain/reminders/reminderRecurrence';
import type { ReminderStore, RevertWrite } from '@/platform/reminders/ReminderStore';
import { type LocalReminder, localReminderSchema } from '@/schemas/reminders/reminder';
import type { CoreServices } from '@/services/CoreServices';

/** Keeps one synced row per reminder. Completion advances its dates in place, so no device can duplicate it. */
export function createLocalReminderStore({
    database,
    clockStore
}: Pick<CoreServices, 'database' | 'clockStore'>): ReminderStore {
    async function runRevertibleWrite(write: (transaction: Transaction) => Promise<void>): Promise<RevertWrite> {
        const changes = await database.runTransaction(async (transaction) => {
            await write(transaction);
            return transaction.recordChanges;
        });
        return changes.length === 0
            ? null
            : () => database.runTransaction((transaction) => revertChanges(transaction, changes));
    }

    function replaceReminder(id: string, buildReplacement: (reminder: LocalReminder) => LocalReminder) {
        return runRevertibleWrite(async (transaction) => {
            const reminder = await findRecord(transaction.orm, 'reminder', id);
            if (!reminder) {
                throw new Error(`Reminder ${id} does not exist`);
            }
            await saveRecords(transaction, 'reminder', [buildReplacement(reminder)]);
        });
    }

    return {
        createReminder: (draft) =>
            runRevertibleWrite((transaction) => {
                const reminder = { ...draft, id: transaction.generateId(), anchorDate: draft.dueDate, done: false };
                return saveRecords(transaction, 'reminder', [localReminderSchema.parse(reminder)]);
            }),
        async updateReminder(id, changes) {
            await replaceReminder(id, (reminder) => {
                const edited = localReminderSchema.parse({ ...reminder, ...changes });
                return 'dueDate' in changes || 'repeatRule' in changes
                    ? { ...edited, anchorDate: edited.dueDate }
                    : edited;
            });
        },
        completeReminder: (id, expectedDueDate) =>
            replaceReminder(id, (reminder) =>
                reminder.done || reminder.dueDate !== expectedDueDate
                    ? reminder
                    : advanceReminder(reminder, clockStore.getState().today)
            ),
        deleteReminder: (id) => runRevertibleWrite((transaction) => deleteRecords(transaction, 'reminder', [id]))
    };
}
