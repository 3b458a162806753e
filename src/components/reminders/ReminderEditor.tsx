import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { pickChangedFields } from '@/domain/records/pickChangedFields';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import { type Reminder, type ReminderDraft, reminderDraftSchema } from '@/schemas/reminders/reminder';

import { ReminderTimingRows } from './ReminderTimingRows';
import { SystemReminderNotice } from './SystemReminderNotice';

interface ReminderEditorProps {
    initialDraft: ReminderDraft;
    /** The reminder to edit. Without it, saving creates one. */
    reminder?: Reminder;
}

export function ReminderEditor({ initialDraft, reminder }: ReminderEditorProps) {
    const { t } = useTranslation();
    const { addReminder, editReminder, toggleReminder, deleteReminder } = useReminderActions();
    const { form, submitForm, leaveScreen } = useScreenForm({
        schema: reminderDraftSchema,
        initialValues: initialDraft,
        onSave: (values, initialValues) =>
            reminder ? editReminder(reminder, pickChangedFields(values, initialValues)) : addReminder(values)
    });
    const { control, formState } = form;
    const draft = useWatch({ control, compute: (values) => values });

    function updateDraft(fields: Partial<ReminderDraft>) {
        form.setValues(fields, { shouldDirty: true });
        void form.trigger('dueDate');
    }

    function leaveAndRun(action: () => Promise<boolean>) {
        leaveScreen();
        void action();
    }

    return (
        <FormScreen
            title={reminder ? t('reminders.edit') : t('reminders.new')}
            actions={
                reminder && (
                    <DeleteButton
                        label={t('reminders.delete')}
                        onPress={() => leaveAndRun(() => deleteReminder(reminder))}
                    />
                )
            }
            isSubmitting={formState.isSubmitting}
            onSubmit={submitForm}
        >
            {!reminder && <SystemReminderNotice />}
            <FormTextField
                control={control}
                name="title"
                label={t('reminders.fields.title')}
                variant="heading"
                autoFocus={!initialDraft.title}
                returnKeyType="done"
            />
            <ReminderTimingRows
                draft={draft}
                anchorDate={
                    formState.dirtyFields.dueDate || formState.dirtyFields.repeatRule ? null : reminder?.anchorDate
                }
                dueDateError={formState.errors.dueDate?.message}
                onChange={updateDraft}
            />
            {reminder && !formState.isDirty && (
                <Button
                    variant="secondary"
                    icon={reminder.done ? 'rotate-ccw' : 'check'}
                    label={reminder.done ? t('reminders.reopen') : t('reminders.complete')}
                    onPress={() => leaveAndRun(() => toggleReminder(reminder))}
                />
            )}
        </FormScreen>
    );
}
