import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { FormDateRow } from '@/components/ui/FormPickerFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Transaction } from '@/database/Database';
import { listCourses } from '@/domain/school/courses';
import { listCutPeriods } from '@/domain/school/periods';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import type { Period } from '@/schemas/school/period';
import { type Timetable, timetableSchema } from '@/schemas/school/timetable';

import { BreakFields } from './BreakFields';
import { SchoolDayFields } from './SchoolDayFields';
import { SlotTimeFields } from './SlotTimeFields';

export type TimetableForm = UseFormReturn<Timetable, unknown, Timetable>;

interface TimetableEditorProps {
    title: string;
    hint?: string;
    timetable: Timetable;
    /** The stored periods, which a smaller layout can remove. */
    periods?: Period[];
    writeTimetable: (transaction: Transaction, values: Timetable, initialValues: Timetable) => Promise<void>;
}

export function TimetableEditor({ title, hint, timetable, periods = [], writeTimetable }: TimetableEditorProps) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const requestConfirmation = useRequestConfirmation();
    const { form, submitForm, leaveScreen } = useScreenForm({
        schema: timetableSchema,
        initialValues: timetable,
        onSave: confirmAndSave
    });
    const { control } = form;
    const { field: alternatingField } = useController({ control, name: 'hasAlternatingWeeks' });

    async function confirmAndSave(values: Timetable, initialValues: Timetable): Promise<boolean> {
        const saveValues = () => runWrite((transaction) => writeTimetable(transaction, values, initialValues));
        const cutPeriods = listCutPeriods(periods, timetable, values);
        if (cutPeriods.length === 0) {
            return saveValues();
        }
        const subjects = listCourses(cutPeriods).map(({ subject }) => subject);
        requestConfirmation({
            title: t('school.timetable.shrinkTitle', { count: cutPeriods.length }),
            message: t('school.timetable.shrinkMessage', { subjects: subjects.join(', ') }),
            confirmLabel: t('school.timetable.shrinkConfirm'),
            isDestructive: true,
            onConfirm: () => void saveValues().then((isSaved) => isSaved && leaveScreen())
        });
        return false;
    }

    return (
        <FormScreen
            title={title}
            isSubmitting={form.formState.isSubmitting}
            onSubmit={submitForm}
        >
            {hint && <Notice text={hint} />}
            <FormTextField
                autoFocus={!timetable.name}
                control={control}
                name="name"
                label={t('school.timetable.name')}
                placeholder={t('school.timetable.namePlaceholder')}
                variant="heading"
                returnKeyType="done"
            />
            <RowCard>
                <FormDateRow
                    control={control}
                    name="termStart"
                    dependentNames={['termEnd']}
                    label={t('school.timetable.termStart')}
                />
                <FormDateRow
                    control={control}
                    name="termEnd"
                    label={t('school.timetable.termEnd')}
                />
                <SwitchRow
                    icon="repeat"
                    title={t('school.timetable.alternatingWeeks')}
                    subtitle={alternatingField.value ? t('school.timetable.alternatingWeeksHint') : undefined}
                    value={alternatingField.value}
                    onChange={alternatingField.onChange}
                />
            </RowCard>
            <SchoolDayFields form={form} />
            <SlotTimeFields form={form} />
            <BreakFields form={form} />
        </FormScreen>
    );
}
