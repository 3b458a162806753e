import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { deleteFolder } from '@/database/notes/folderRepository';
import { updateRecord } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import type { Folder } from '@/schemas/notes/folder';

import { FolderNameSheet } from './FolderNameSheet';
import { FolderPickerSheet } from './FolderPickerSheet';

type FolderSheet = 'menu' | 'create' | 'rename' | 'move';

export function FolderMenuButton({ folder }: { folder: Folder }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const runWrite = useDatabaseWrite();
    const [openSheet, setOpenSheet] = useState<FolderSheet | null>(null);
    const closeSheet = () => setOpenSheet(null);

    function handleDelete() {
        navigation.goBack();
        void runWrite((transaction) => deleteFolder(transaction, folder.id), { undoText: t('notes.folders.deleted') });
    }

    function moveFolder(parentId: string | null) {
        void runWrite((transaction) => updateRecord(transaction, 'folder', folder.id, { parentId }), {
            undoText: t('notes.folders.moved')
        });
    }

    return (
        <>
            <IconButton
                icon="more-vertical"
                label={t('notes.folders.menu')}
                onPress={() => setOpenSheet('menu')}
            />
            {openSheet === 'menu' && (
                <OptionSheet<FolderSheet | 'delete'>
                    title={folder.name}
                    options={[
                        { value: 'create', icon: 'folder-plus', label: t('notes.folders.new') },
                        { value: 'rename', icon: 'edit-2', label: t('notes.folders.rename') },
                        { value: 'move', icon: 'corner-up-right', label: t('notes.folders.move') },
                        {
                            value: 'delete',
                            icon: 'trash-2',
                            label: t('notes.folders.delete'),
                            description: t('notes.folders.deleteHint'),
                            isDestructive: true
                        }
                    ]}
                    onSelect={(action) => (action === 'delete' ? handleDelete() : setOpenSheet(action))}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'create' && (
                <FolderNameSheet
                    parentId={folder.id}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'rename' && (
                <FolderNameSheet
                    parentId={folder.parentId}
                    folder={folder}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'move' && (
                <FolderPickerSheet
                    selectedId={folder.parentId}
                    movedFolderId={folder.id}
                    onSelect={moveFolder}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
