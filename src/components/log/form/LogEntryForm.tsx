import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { FormTimeField } from '@/components/ui/FormPickerFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFormButtons } from '@/components/ui/SheetFormButtons';
import type { LogFormTarget } from '@/domain/log/logForm';
import { useLogEntryForm } from '@/hooks/log/useLogEntryForm';
import { useConfirmDiscard } from '@/hooks/ui/useConfirmDiscard';

import { LogSheetHeader } from './LogSheetHeader';
import { PreviousEntryLine } from './PreviousEntryLine';
import { logFormViews } from './logFormViews';

export function LogEntryForm({ target, onClose }: { target: LogFormTarget; onClose: () => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    const { form, submitForm, deleteEntry } = useLogEntryForm(target, onClose);
    const { control } = form;
    const { isDirty, isSubmitting } = form.formState;
    const { field: dayField } = useController({ control, name: 'day' });
    const { type } = target;
    const { Fields, hasTimeField } = logFormViews[type];

    function openHistory() {
        onClose();
        navigation.navigate('Statistics', { metric: type });
    }

    const header = (
        <LogSheetHeader type={type}>
            <DateField
                isRelative
                label={t('log.form.date')}
                value={dayField.value}
                onChange={dayField.onChange}
            />
            {hasTimeField && (
                <FormTimeField
                    control={control}
                    name="time"
                    label={t('log.form.time')}
                />
            )}
        </LogSheetHeader>
    );

    return (
        <Sheet
            title={t(`log.types.${type}`)}
            header={header}
            hasUnsavedChanges={isDirty}
            onClose={onClose}
        >
            <Fields
                control={control}

                onSubmit={submitForm}
            />
            {type !== 'photo' && (
                <PreviousEntryLine
                    entry={target.previousEntry}
                    onOpenHistory={isDirty ? () => confirmDiscard(openHistory) : openHistory}
                />
            )}
            <FormTextField
                control={control}
                name="note"
                label={t(type === 'photo' ? 'log.form.caption' : 'log.form.note')}
                icon="align-left"
                returnKeyType="done"
                onSubmitEditing={submitForm}
            />
            <SheetFormButtons
                isSubmitting={isSubmitting}
                onSubmit={submitForm}
                onDelete={deleteEntry}
            />
        </Sheet>
    );
}
