import { useTranslation } from 'react-i18next';

import { formatShortDay } from '@/domain/dates/dateLabels';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { useToday } from '@/hooks/useClock';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import type { ReminderChanges, RevertWrite } from '@/platform/reminders/ReminderStore';
import type { Reminder, ReminderDraft } from '@/schemas/reminders/reminder';
import { ReminderPermissionError } from '@/services/reminders/SystemReminderCache';
import type { ToastMessage } from '@/stores/overlayStore';

function createWriteReporter(showToast: (toast: ToastMessage) => void) {
    return async function reportWrite(
        pendingWrite: Promise<RevertWrite | void>,
        successText?: string
    ): Promise<boolean> {
        try {
            const revertWrite = await pendingWrite;
            if (successText && revertWrite !== null) {
                const action = revertWrite
                    ? { label: i18n.t('common.undo'), onPress: () => void reportWrite(revertWrite()) }
                    : undefined;
                showToast({ text: successText, action });
            }
            return true;
        } catch (error) {
            if (error instanceof ReminderPermissionError) {
                showToast({ text: i18n.t('reminders.permissionDenied'), isError: true });
            } else {
                logError('Writing a reminder', error);
                showToast({ text: i18n.t('reminders.writeFailed'), isError: true });
            }
            return false;
        }
    };
}

/** Each action resolves to true once it is saved. On failure it shows an error and resolves to false. */
export function useReminderActions() {
    const { t } = useTranslation();
    const today = useToday();
    const { defaultStore, getOwningStore } = useAppServices().reminders;
    const reportWrite = createWriteReporter(useShowToast());

    function describeLaterStart({ startDate }: ReminderChanges): string | undefined {
        return startDate && startDate > today
            ? t('reminders.showsFrom', { day: formatShortDay(startDate, today) })
            : undefined;
    }

    function editReminder(reminder: Reminder, changes: ReminderChanges) {
        return reportWrite(
            getOwningStore(reminder).updateReminder(reminder.systemId, changes),
            describeLaterStart(changes)
        );
    }

    return {
        editReminder,
        addReminder: (draft: ReminderDraft) =>
            reportWrite(defaultStore.createReminder(draft), describeLaterStart(draft) ?? t('reminders.added')),
        deleteReminder: (reminder: Reminder) =>
            reportWrite(getOwningStore(reminder).deleteReminder(reminder.systemId), t('reminders.deleted')),
        toggleReminder: (reminder: Reminder) =>
            reminder.done
                ? editReminder(reminder, { done: false })
                : reportWrite(
                      getOwningStore(reminder).completeReminder(reminder.systemId, reminder.dueDate),
                      t('reminders.completed')
                  )
    };
}
