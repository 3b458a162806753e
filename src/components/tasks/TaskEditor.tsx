import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryChips } from '@/components/settings/CategoryChips';
import { RowCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { addDays } from '@/domain/dates/days';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import { useToday } from '@/hooks/useClock';
import { type TaskDraft, taskDraftSchema } from '@/schemas/tasks/task';

const SUGGESTED_DAY_OFFSETS = [0, 1, 7];

interface TaskEditorProps {
    title: string;
    initialDraft: TaskDraft;
    onSave: (draft: TaskDraft, initialDraft: TaskDraft) => Promise<boolean>;
    onDelete?: () => Promise<boolean>;
}

export function TaskEditor({ title, initialDraft, onSave, onDelete }: TaskEditorProps) {
    const { t } = useTranslation();
    const today = useToday();
    const { form, submitForm, leaveScreen } = useScreenForm({
        schema: taskDraftSchema,
        initialValues: initialDraft,
        onSave
    });
    const { control } = form;
    const { field: dayField } = useController({ control, name: 'day' });
    const { field: categoryField } = useController({ control, name: 'categoryId' });
    const suggestedDays = SUGGESTED_DAY_OFFSETS.map((offset) => addDays(today, offset)).filter(
        (day) => day !== dayField.value
    );

    function handleDelete() {
        leaveScreen();
        void onDelete?.();
    }

    return (
        <FormScreen
            title={title}
            actions={
                onDelete && (
                    <DeleteButton
                        label={t('tasks.delete')}
                        onPress={handleDelete}
                    />
                )
            }
            isSubmitting={form.formState.isSubmitting}
            onSubmit={submitForm}
        >
            <FormTextField
                control={control}
                name="title"
                label={t('tasks.fields.title')}
                variant="heading"
                autoFocus={!initialDraft.title}
                returnKeyType="done"
                onSubmitEditing={submitForm}
            />
            <CategoryChips
                kind="task"
                value={categoryField.value}
                onChange={categoryField.onChange}
            />
            <RowCard>
                <ListRow
                    icon="calendar"
                    title={t('tasks.fields.day')}
                >
                    <DateField
                        label={t('tasks.fields.day')}
                        value={dayField.value}
                        onChange={dayField.onChange}
                    />
                </ListRow>
            </RowCard>
            <ChipRow
                isScrollable
                label={t('tasks.fields.suggestedDays')}
            >
                {suggestedDays.map((day) => (
                    <Chip
                        key={day}
                        icon="corner-down-right"
                        label={formatRelativeDay(day, today)}
                        onPress={() => dayField.onChange(day)}
                    />
                ))}
            </ChipRow>
            <RowCard>
                <FormTextField
                    multiline
                    control={control}
                    name="note"
                    label={t('tasks.fields.note')}
                    frame="row"
                    icon="align-left"
                    style={styles.note}
                />
            </RowCard>
        </FormScreen>
    );
}

const styles = StyleSheet.create({ note: { minHeight: 110 } });
