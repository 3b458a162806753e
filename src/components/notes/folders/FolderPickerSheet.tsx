import { useTranslation } from 'react-i18next';

import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { isInSubtree } from '@/domain/notes/folderTree';
import { useFolders } from '@/hooks/notes/useNoteQueries';

interface FolderPickerSheetProps {
    selectedId: string | null;
    /** The folder being moved, which cannot go into itself or a descendant. */
    movedFolderId?: string;
    onSelect: (folderId: string | null) => void;
    onClose: () => void;
}

export function FolderPickerSheet({ selectedId, movedFolderId, onSelect, onClose }: FolderPickerSheetProps) {
    const { t } = useTranslation();
    const folders = useFolders() ?? [];
    const folderOptions = folders
        .filter((folder) => !movedFolderId || !isInSubtree(folder, movedFolderId))
        .map(({ id, name, ancestors }): Option<string | null> => ({
            value: id,
            label: name,
            description: ancestors.map((ancestor) => ancestor.name).join(' / ') || undefined,
            icon: ancestors.length > 0 ? 'corner-down-right' : 'folder'
        }));
    return (
        <OptionSheet
            title={t('notes.actions.move')}
            options={[{ value: null, label: t('notes.folders.none'), icon: 'inbox' }, ...folderOptions]}
            selectedValue={selectedId}
            onSelect={onSelect}
            onClose={onClose}
        />
    );
}
