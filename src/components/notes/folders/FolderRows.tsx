import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { palette } from '@/constants/palette';
import type { FolderSummary } from '@/database/notes/folderRepository';

const iconColors = [palette.blue, palette.amber, palette.purple, palette.teal, palette.red];

export function FolderRows({ folders, trashedNoteCount }: { folders: FolderSummary[]; trashedNoteCount: number }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <SectionTitle title={t('notes.sections.folders')} />
            <RowCard>
                {folders.map(({ id, name, noteCount }, index) => (
                    <ListRow
                        key={id}
                        icon="folder"
                        iconColor={iconColors[index % iconColors.length]}
                        title={name}
                        value={String(noteCount)}
                        onPress={() => navigation.dispatch(StackActions.push('Folder', { id }))}
                    />
                ))}
                {trashedNoteCount > 0 && (
                    <ListRow
                        icon="trash-2"
                        iconColor={palette.slate}
                        title={t('notes.trash.title')}
                        value={String(trashedNoteCount)}
                        onPress={() => navigation.navigate('Trash')}
                    />
                )}
            </RowCard>
        </>
    );
}
