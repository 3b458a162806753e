import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/layout';
import type { NoteSummary } from '@/database/notes/noteRepository';
import { useNotePreferences } from '@/hooks/notes/useNotePreferences';
import type { NoteSelection } from '@/hooks/notes/useNoteSelection';
import { useHaptics } from '@/hooks/ui/useHaptics';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';

import { NoteMenuSheet } from './NoteMenuSheet';
import { NoteOrderTitle } from './NoteOrderTitle';
import { NoteTile } from './NoteTile';

const PREFERRED_COLUMN_WIDTH = 210;
const INITIAL_ROW_COUNT = 6;

type GridRow = 'pinnedTitle' | 'folders' | 'orderTitle' | NoteSummary[];

interface NoteGridProps {
    notes: NoteSummary[];
    terms: string[];
    selection: NoteSelection;
    /** Shown between the pinned notes and the others. */
    folderSection: ReactElement | null;
    footer: ReactElement | null;
    onEndReached?: () => void;
}

function buildRows(notes: NoteSummary[], columnCount: number, hasFolders: boolean): GridRow[] {
    const [pinnedNotes, otherNotes] = partition(notes, (note) => note.pinned);
    const rows: GridRow[] = [];
    if (pinnedNotes.length > 0) {
        rows.push('pinnedTitle', ...chunk(pinnedNotes, columnCount));
    }
    if (hasFolders) {
        rows.push('folders');
    }
    if (otherNotes.length > 0) {
        rows.push('orderTitle', ...chunk(otherNotes, columnCount));
    }
    return rows;
}

export function NoteGrid({ notes, terms, selection, folderSection, footer, onEndReached }: NoteGridProps) {
    const { t } = useTranslation();
    const haptics = useHaptics();
    const window = useWindowDimensions();
    const { layout } = useNotePreferences();
    const { size, onLayout } = useMeasuredSize();
    const [menuNote, setMenuNote] = useState<NoteSummary | null>(null);
    const gridColumnCount = Math.round((size ?? window).width / (PREFERRED_COLUMN_WIDTH * window.fontScale));
    const columnCount = layout === 'grid' ? Math.max(1, gridColumnCount) : 1;
    const fixedRows = {
        pinnedTitle: <SectionTitle title={t('notes.sections.pinned')} />,
        folders: folderSection,
        orderTitle: <NoteOrderTitle />
    };

    function openMenu(note: NoteSummary) {
        haptics.playImpact();
        setMenuNote(note);
    }

    function renderRow(row: GridRow) {
        if (typeof row === 'string') {
            return <View style={styles.fixedRow}>{fixedRows[row]}</View>;
        }
        return (
            <View style={styles.tileRow}>
                {row.map((note, index) => (
                    <View
                        key={index}
                        style={[styles.cell, { width: `${100 / columnCount}%` }]}
                    >
                        <NoteTile
                            note={note}
                            layout={layout}
                            terms={terms}
                            isSelected={note.id === selection.noteParams?.id}
                            onOpen={() => selection.openNote(note.id)}
                            onOpenMenu={() => openMenu(note)}
                        />
                    </View>
                ))}
            </View>
        );
    }

    return (
        <View
            onLayout={onLayout}
            style={styles.grid}
        >
            <ScreenList
                keyboardDismissMode="on-drag"
                data={buildRows(notes, columnCount, folderSection !== null)}
                keyExtractor={(row) => (typeof row === 'string' ? row : row.map((note) => note.id).join())}
                initialNumToRender={INITIAL_ROW_COUNT}
                renderItem={({ item }) => renderRow(item)}
                ListFooterComponent={footer}
                onEndReached={onEndReached}
            />
            {menuNote && (
                <NoteMenuSheet
                    note={menuNote}
                    onClose={() => setMenuNote(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
    fixedRow: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
    tileRow: { flexDirection: 'row', paddingHorizontal: spacing.gutter - spacing.gap / 2, paddingBottom: spacing.gap },
    cell: { paddingHorizontal: spacing.gap / 2 }
});
