import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { FormDateRow } from '@/components/ui/FormPickerFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFormButtons } from '@/components/ui/SheetFormButtons';
import { deleteRecords, saveFormValues } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { type Assignment, assignmentSchema } from '@/schemas/school/assignment';

/** Edits `assignment`, which is new if it has no title. */
export function AssignmentSheet({ assignment, onClose }: { assignment: Assignment; onClose: () => void }) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const { control, formState, handleSubmit } = useForm({
        resolver: zodResolver(assignmentSchema),
        defaultValues: assignment
    });
    const isNew = assignment.title === '';

    const saveAssignment = handleSubmit(async (values) => {
        if (await runWrite((transaction) => saveFormValues(transaction, 'assignment', values, assignment))) {
            onClose();
        }
    });

    function deleteAssignment() {
        onClose();
        void runWrite((transaction) => deleteRecords(transaction, 'assignment', [assignment.id]), {
            undoText: t('school.assignments.deleted')
        });
    }

    return (
        <Sheet
            title={t(isNew ? 'school.assignments.new' : 'school.assignments.edit')}
            hasUnsavedChanges={formState.isDirty}
            onClose={onClose}
        >
            <FormTextField
                autoFocus={isNew}
                control={control}
                name="title"
                label={t('school.assignments.titleField')}
                returnKeyType="done"
                onSubmitEditing={() => void saveAssignment()}
            />
            <RowCard>
                <FormDateRow
                    control={control}
                    name="due"
                    label={t('school.assignments.due')}
                />
            </RowCard>
            <SheetFormButtons
                isSubmitting={formState.isSubmitting}
                onSubmit={() => void saveAssignment()}
                onDelete={isNew ? undefined : deleteAssignment}
            />
        </Sheet>
    );
}
