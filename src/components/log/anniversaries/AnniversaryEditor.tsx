import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormDateField } from '@/components/ui/FormPickerFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { deleteRecords, saveFormValues } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import { type Anniversary, anniversarySchema } from '@/schemas/log/anniversary';

export function AnniversaryEditor({ anniversary, isNew = false }: { anniversary: Anniversary; isNew?: boolean }) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const { form, submitForm, leaveScreen } = useScreenForm({
        schema: anniversarySchema,
        initialValues: anniversary,
        onSave: (values) => runWrite((transaction) => saveFormValues(transaction, 'anniversary', values, anniversary))
    });
    const { control } = form;
    const { field: yearlyField } = useController({ control, name: 'yearly' });

    function deleteAnniversary() {
        leaveScreen();
        void runWrite((transaction) => deleteRecords(transaction, 'anniversary', [anniversary.id]), {
            undoText: t('log.anniversaries.deleted')
        });
    }

    return (
        <FormScreen
            title={t(isNew ? 'log.anniversaries.new' : 'log.anniversaries.edit')}
            actions={
                !isNew && (
                    <DeleteButton
                        label={t('log.anniversaries.delete')}
                        onPress={deleteAnniversary}
                    />
                )
            }
            isSubmitting={form.formState.isSubmitting}
            onSubmit={submitForm}
        >
            <FormTextField
                control={control}
                name="title"
                label={t('log.anniversaries.fields.title')}
                variant="heading"
                autoFocus={isNew}
                returnKeyType="done"
            />
            <RowCard>
                <ListRow
                    icon="calendar"
                    title={t('log.anniversaries.fields.date')}
                    subtitle={yearlyField.value ? t('log.anniversaries.fields.dateHint') : undefined}
                >
                    <FormDateField
                        control={control}
                        name="date"
                        label={t('log.anniversaries.fields.date')}
                    />
                </ListRow>
                <SwitchRow
                    icon="repeat"
                    title={t('log.anniversaries.fields.yearly')}
                    value={yearlyField.value}
                    onChange={yearlyField.onChange}
                />
            </RowCard>
        </FormScreen>
    );
}
