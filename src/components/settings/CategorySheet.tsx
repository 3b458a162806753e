import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColorPicker } from '@/components/ui/ColorPicker';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFormButtons } from '@/components/ui/SheetFormButtons';
import { deleteRecords, saveFormValues } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useCategories } from '@/hooks/settings/useCategories';
import { type Category, categorySchema } from '@/schemas/settings/category';

/** Edits `category`, which is new if it is not stored yet. */
export function CategorySheet({ category, onClose }: { category: Category; onClose: () => void }) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const categories = useCategories(category.kind);
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(categorySchema),
        defaultValues: category
    });
    const { field: colorField } = useController({ control, name: 'color' });
    const isNew = !categories.some(({ id }) => id === category.id);
    // A log category belongs to its log type, so only its colour can change.
    const isLogCategory = category.kind === 'log';

    const saveCategory = handleSubmit(async (values) => {
        if (categories.some(({ id, name }) => id !== values.id && name.toLowerCase() === values.name.toLowerCase())) {
            setError('name', { message: t('settings.categories.nameTaken') });
        } else if (await runWrite((transaction) => saveFormValues(transaction, 'category', values, category))) {
            onClose();
        }
    });

    function deleteCategory() {
        onClose();
        void runWrite((transaction) => deleteRecords(transaction, 'category', [category.id]), {
            undoText: t('settings.categories.deleted')
        });
    }

    const editTitle = isLogCategory ? category.name : t('settings.categories.edit');
    return (
        <Sheet
            title={isNew ? t('settings.categories.new') : editTitle}
            hasUnsavedChanges={formState.isDirty}
            onClose={onClose}
        >
            {!isLogCategory && (
                <FormTextField
                    control={control}
                    name="name"
                    label={t('settings.categories.name')}
                    autoFocus={isNew}
                    returnKeyType="done"
                    onSubmitEditing={() => void saveCategory()}
                />
            )}
            <ColorPicker
                value={colorField.value}
                onChange={colorField.onChange}
            />
            <SheetFormButtons
                isSubmitting={formState.isSubmitting}
                onSubmit={() => void saveCategory()}
                onDelete={isNew || isLogCategory ? undefined : deleteCategory}
            />
        </Sheet>
    );
}
