import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import type { Transaction } from '@/database/Database';
import { saveRecords, updateRecord } from '@/database/records/recordWrites';
import { useFolders } from '@/hooks/notes/useNoteQueries';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { type Folder, folderSchema } from '@/schemas/notes/folder';

interface FolderNameSheetProps {
    parentId: string | null;
    /** The folder to rename. Without it, the sheet creates one. */
    folder?: Folder;
    onClose: () => void;
}

export function FolderNameSheet({ parentId, folder, onClose }: FolderNameSheetProps) {
    const { t } = useTranslation();
    const runWrite = useDatabaseWrite();
    const siblings = useFolders()?.filter((other) => other.parentId === parentId && other.id !== folder?.id) ?? [];
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(folderSchema.pick({ name: true })),
        defaultValues: { name: folder?.name ?? '' }
    });

    function writeFolder(transaction: Transaction, name: string) {
        return folder
            ? updateRecord(transaction, 'folder', folder.id, { name })
            : saveRecords(transaction, 'folder', [{ id: transaction.generateId(), name, parentId }]);
    }

    const saveFolder = handleSubmit(async ({ name }) => {
        if (siblings.some((sibling) => sibling.name.toLowerCase() === name.toLowerCase())) {
            setError('name', { message: t('notes.folders.nameTaken') });
        } else if (await runWrite((transaction) => writeFolder(transaction, name))) {
            onClose();
        }
    });

    return (
        <Sheet
            title={folder ? t('notes.folders.rename') : t('notes.folders.new')}
            hasUnsavedChanges={formState.isDirty}
            onClose={onClose}
        >
            <FormTextField
                autoFocus
                control={control}
                name="name"
                label={t('notes.folders.name')}
                icon="folder"
                returnKeyType="done"
                onSubmitEditing={() => void saveFolder()}
            />
            <Button
                label={t('common.save')}
                isDisabled={formState.isSubmitting}
                onPress={() => void saveFolder()}
            />
        </Sheet>
    );
}
