import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search/SearchField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/layout';
import { useChildFolders, useFilteredNotes, useTags, useTrashedNoteCount } from '@/hooks/notes/useNoteQueries';
import type { NoteSelection } from '@/hooks/notes/useNoteSelection';
import { useSearchTerms } from '@/hooks/search/useSearchTerms';

import { NoteGrid } from './NoteGrid';
import { FolderRows } from './folders/FolderRows';

/** The search field, tags, child folders and notes of one folder. The root lists the notes of every folder. */
export function NoteBrowser({ selection }: { selection: NoteSelection }) {
    const { folderId, hasNotes, tag: selectedTag, selectTag, createNote } = selection;
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const terms = useSearchTerms(query);
    const { items: notes, loadMore } = useFilteredNotes({ folderId, tag: selectedTag, terms });
    const usedTags = useTags(folderId);
    const folders = useChildFolders(folderId ?? null);
    const totalTrashedCount = useTrashedNoteCount();
    if (!notes || !usedTags || !folders || totalTrashedCount === undefined || hasNotes === undefined) {
        return null;
    }

    // The selected tag stays listed after its last note loses it, so that the filter can be cleared.
    const tags = union(usedTags, selectedTag ? [selectedTag] : []);
    const trashedNoteCount = folderId ? 0 : totalTrashedCount;
    const isFiltered = terms.length > 0 || selectedTag !== undefined;
    const hasFolderSection = !isFiltered && folders.length + trashedNoteCount > 0;
    const emptyKey = folderId ? 'emptyFolder' : 'empty';
    const emptyState = isFiltered ? (
        <EmptyState
            icon="search"
            title={t('notes.noMatches.title')}
            message={t('notes.noMatches.message')}
        />
    ) : (
        <EmptyState
            icon="file-text"
            title={t(`notes.${emptyKey}.title`)}
            message={t(`notes.${emptyKey}.message`)}
            action={{ icon: 'plus', label: t('notes.new'), onPress: createNote }}
        />
    );
    if (!hasNotes && !isFiltered && !hasFolderSection) {
        return emptyState;
    }
    return (
        <>
            <View style={styles.filters}>
                <SearchField
                    label={folderId ? t('notes.searchFolder') : t('notes.search')}
                    value={query}
                    onChange={setQuery}
                />
                {tags.length > 0 && (
                    <ChipRow
                        isScrollable
                        label={t('notes.tags.filter')}
                    >
                        <Chip
                            label={t('common.all')}
                            isSelected={!selectedTag}
                            onPress={() => selectTag(undefined)}
                        />
                        {tags.map((tag) => (
                            <Chip
                                key={tag}
                                label={t('notes.tags.label', { tag })}
                                isSelected={tag === selectedTag}
                                onPress={() => selectTag(tag === selectedTag ? undefined : tag)}
                            />
                        ))}
                    </ChipRow>
                )}
            </View>
            <NoteGrid
                notes={notes}
                terms={terms}
                selection={selection}
                folderSection={
                    hasFolderSection ? (
                        <FolderRows
                            folders={folders}
                            trashedNoteCount={trashedNoteCount}
                        />
                    ) : null
                }
                footer={notes.length === 0 && (isFiltered || !hasNotes) ? emptyState : null}
                onEndReached={loadMore}
            />
        </>
    );
}

const styles = StyleSheet.create({
    filters: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: spacing.tight }
});
