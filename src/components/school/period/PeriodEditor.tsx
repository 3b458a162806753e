import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormNumberRow } from '@/components/ui/FormNumberRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { deletePeriod, savePeriod } from '@/database/school/periodRepository';
import { listCourses } from '@/domain/school/courses';
import { buildPeriodFormValues, createPeriodFormSchema, type PeriodFormValues } from '@/domain/school/periodForm';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import { KnownSubjectChips } from './KnownSubjectChips';
import { PeriodScheduleFields } from './PeriodScheduleFields';

export type PeriodForm = UseFormReturn<PeriodFormValues, unknown, Period>;

interface PeriodEditorProps {
    timetable: Timetable;
    /** Every stored period of the timetable. */
    periods: Period[];
    period: Period;
    isNew?: boolean;
}

export function PeriodEditor({ timetable, periods, period, isNew = false }: PeriodEditorProps) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const requestConfirmation = useRequestConfirmation();
    const { form, submitForm, leaveScreen } = useScreenForm({
        schema: createPeriodFormSchema(periods),
        initialValues: buildPeriodFormValues(period),
        onSave: (values) => runWrite((transaction) => savePeriod(transaction, values, period))
    });
    const { control } = form;
    const { field: colorField } = useController({ control, name: 'color' });

    function confirmDeletion() {
        requestConfirmation({
            title: t('school.period.deleteTitle'),
            message: t('school.period.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
            onConfirm() {
                leaveScreen();
                void runWrite((transaction) => deletePeriod(transaction, period), {
                    undoText: t('school.period.deleted')
                });
            }
        });
    }

    return (
        <FormScreen
            title={t(isNew ? 'school.period.new' : 'school.period.edit')}
            actions={
                !isNew && (
                    <DeleteButton
                        label={t('school.period.delete')}
                        onPress={confirmDeletion}
                    />
                )
            }
            isSubmitting={form.formState.isSubmitting}
            onSubmit={submitForm}
        >
            <FormTextField
                autoFocus={isNew}
                control={control}
                name="subject"
                label={t('school.period.subject')}
                variant="heading"
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('room')}
            />
            <KnownSubjectChips
                form={form}
                courses={listCourses(periods).filter(({ subject }) => subject !== period.subject)}
            />
            <RowCard>
                <FormTextField
                    control={control}
                    name="room"
                    label={t('school.period.room')}
                    frame="row"
                    icon="map-pin"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('teacher')}
                />
                <FormTextField
                    control={control}
                    name="teacher"
                    label={t('school.period.teacher')}
                    frame="row"
                    icon="user"
                    autoCapitalize="words"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('credits')}
                />
                <FormNumberRow
                    control={control}
                    name="credits"
                    icon="award"
                    title={t('school.period.credits')}
                    inputMode="decimal"
                />
            </RowCard>
            <ColorPicker
                value={colorField.value}
                onChange={colorField.onChange}
            />
            <PeriodScheduleFields
                form={form}
                timetable={timetable}
            />
        </FormScreen>
    );
}
