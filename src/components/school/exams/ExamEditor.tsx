import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { deleteExam, saveExam } from '@/database/school/examRepository';
import { buildExamFormValues, examFormSchema, type ExamFormValues } from '@/domain/school/examForm';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import type { Day } from '@/schemas/fields';
import type { ExamWithPapers } from '@/schemas/school/exam';

import { ExamItemFields } from './ExamItemFields';
import { PaperFields } from './PaperFields';

export type ExamForm = UseFormReturn<ExamFormValues, unknown, ExamWithPapers>;

export function ExamEditor({ exam, isNew = false }: { exam: ExamWithPapers; isNew?: boolean }) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const { form, submitForm, leaveScreen } = useScreenForm({
        schema: examFormSchema,
        initialValues: buildExamFormValues(exam),
        onSave: (values) => runWrite((transaction) => saveExam(transaction, values, exam))
    });
    const { control } = form;
    const { field: dateField } = useController({ control, name: 'date' });

    /** Papers on the exam's date move with it. */
    function changeDate(newDate: Day) {
        form.getValues('papers').forEach(({ day }, index) => {
            if (day === dateField.value) {
                form.setValue(`papers.${index}.day`, newDate);
            }
        });
        dateField.onChange(newDate);
    }

    function handleDelete() {
        leaveScreen();
        void runWrite((transaction) => deleteExam(transaction, exam.id), { undoText: t('school.exams.deleted') });
    }

    return (
        <FormScreen
            title={t(isNew ? 'school.exams.new' : 'school.exams.edit')}
            actions={
                !isNew && (
                    <DeleteButton
                        label={t('school.exams.delete')}
                        onPress={handleDelete}
                    />
                )
            }
            isSubmitting={form.formState.isSubmitting}
            onSubmit={submitForm}
        >
            <FormTextField
                autoFocus={isNew}
                control={control}
                name="title"
                label={t('school.exams.title')}
                variant="heading"
                returnKeyType="done"
            />
            <RowCard>
                <ListRow
                    icon="calendar"
                    title={t('school.exams.date')}
                >
                    <DateField
                        label={t('school.exams.date')}
                        value={dateField.value}
                        onChange={changeDate}
                    />
                </ListRow>
                <FormTextField
                    control={control}
                    name="venue"
                    label={t('school.exams.venue')}
                    frame="row"
                    icon="map-pin"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('ticketNo')}
                />
                <FormTextField
                    control={control}
                    name="ticketNo"
                    label={t('school.exams.ticketNo')}
                    frame="row"
                    icon="hash"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    returnKeyType="done"
                />
            </RowCard>
            <PaperFields form={form} />
            <ExamItemFields form={form} />
        </FormScreen>
    );
}
