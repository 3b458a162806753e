import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/settings/CategoryChips';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useEventQuickAdd } from '@/hooks/events/useEventQuickAdd';
import { useReminderQuickAdd } from '@/hooks/reminders/useReminderQuickAdd';
import { useTaskQuickAdd } from '@/hooks/tasks/useTaskQuickAdd';
import { type Day, titleSchema } from '@/schemas/fields';

interface QuickAddFormProps {
    form: UseFormReturn<{ line: string }>;
    kind: 'event' | 'task' | 'reminder';
    defaultDay: Day;
    onClose: () => void;
}

export function QuickAddForm({ form, kind, defaultDay, onClose }: QuickAddFormProps) {
    const { t } = useTranslation();
    const target = { event: useEventQuickAdd(), task: useTaskQuickAdd(), reminder: useReminderQuickAdd() }[kind];
    const [startDay, setStartDay] = useState(defaultDay);
    const [categoryIds, setCategoryIds] = useState<Partial<Record<typeof kind, string>>>({});
    const buildEntry = () => ({ title: form.getValues('line').trim(), startDay, categoryId: categoryIds[kind] });

    const addEntry = form.handleSubmit(async () => {
        const entry = buildEntry();
        const message = titleSchema.safeParse(entry.title).error?.issues[0]?.message;
        if (message) {
            form.setError('line', { message });
        } else if (await target.addEntry(entry)) {
            onClose();
        }
    });

    function openEditor() {
        onClose();
        target.openEditor(buildEntry());
    }

    return (
        <>
            <FormTextField
                autoFocus
                control={form.control}
                name="line"
                label={t('calendar.quickAdd.input')}
                returnKeyType="done"
                onSubmitEditing={() => void addEntry()}
            />
            <ChipRow label={t('calendar.quickAdd.date')}>
                <DateField
                    label={t('calendar.quickAdd.date')}
                    value={startDay}
                    onChange={setStartDay}
                />
            </ChipRow>
            {kind !== 'reminder' && (
                <CategoryChips
                    kind={kind}
                    value={categoryIds[kind] ?? null}
                    onChange={(id) => setCategoryIds({ ...categoryIds, [kind]: id ?? undefined })}
                />
            )}
            <ButtonRow>
                <Button
                    variant="secondary"
                    label={t('calendar.quickAdd.moreOptions')}
                    onPress={openEditor}
                />
                <Button
                    label={t(`calendar.quickAdd.submit.${kind}`)}
                    onPress={() => void addEntry()}
                />
            </ButtonRow>
        </>
    );
}
