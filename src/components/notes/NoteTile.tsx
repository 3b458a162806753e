import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedText } from '@/components/search/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import type { NoteSummary } from '@/database/notes/noteRepository';
import { findRelativeDayName, formatDate } from '@/domain/dates/dateLabels';
import { convertInstantToLocal } from '@/domain/dates/timeZones';
import { extractPlainText } from '@/domain/notes/extractPlainText';
import { extractSnippet } from '@/domain/search/highlightMatches';
import { useCategory } from '@/hooks/settings/useCategories';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { getTint } from '@/lib/colors';

const NO_TERMS: string[] = [];

interface NoteTileProps {
    note: NoteSummary;
    layout: 'grid' | 'list';
    /** Normalized search terms to highlight. */
    terms?: string[];
    isSelected?: boolean;
    onOpen: () => void;
    onOpenMenu?: () => void;
}

export function NoteTile({ note, layout, terms = NO_TERMS, isSelected, onOpen, onOpenMenu }: NoteTileProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const theme = useTheme();
    const today = useToday();
    const editedDay = convertInstantToLocal(note.updatedAt, useTimeZone()).day;
    const category = useCategory(note.categoryId);
    const tint = category && getTint(theme, category.color).background;
    const preview = useMemo(() => {
        const text = extractPlainText(note.excerpt, terms);
        return terms.length > 0 ? extractSnippet(text, terms) : text;
    }, [note.excerpt, terms]);

    return (
        <Touchable
            accessibilityActions={onOpenMenu && [{ name: 'longpress', label: t('notes.actions.menu') }]}
            onAccessibilityAction={onOpenMenu}
            onPress={onOpen}
            onLongPress={onOpenMenu}
            style={[
                styles.tile,
                tint ? { backgroundColor: tint, borderColor: tint } : null,
                isSelected && styles.selected
            ]}
        >
            <View style={styles.titleLine}>
                <HighlightedText
                    text={note.title.trim() || t('notes.untitled')}
                    terms={terms}
                    weight="medium"
                    numberOfLines={2}
                    style={styles.fill}
                />
                {note.pinned && (
                    <Icon
                        name="pin"
                        size={16}
                        tone="text"
                    />
                )}
            </View>
            <View style={styles.preview}>
                {preview !== '' && (
                    <HighlightedText
                        text={preview}
                        terms={terms}
                        variant="secondary"
                        numberOfLines={layout === 'grid' ? 4 : 2}
                    />
                )}
            </View>
            <View style={styles.footer}>
                {note.conflictOrigin && (
                    <Tag
                        label={t('notes.conflict.label')}
                        color={palette.red}
                    />
                )}
                {note.tags.slice(0, layout === 'grid' ? 1 : 3).map((tag) => (
                    <Text
                        key={tag}
                        variant="caption"
                        weight="medium"
                        numberOfLines={1}
                        style={styles.tag}
                    >
                        {t('notes.tags.label', { tag })}
                    </Text>
                ))}
                <Text
                    variant="caption"
                    tone={tint ? 'text' : 'textMuted'}
                    style={styles.date}
                >
                    {findRelativeDayName(editedDay, today) ?? formatDate(editedDay, today)}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    tile: {
        flexGrow: 1,
        gap: 2,
        padding: spacing.card,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.accentText, boxShadow: `inset 0 0 0 1px ${colors.accentText}` },
    fill: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.tight },
    preview: { flexGrow: 1, opacity: 0.85 },
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tight, paddingTop: 6 },
    tag: {
        flexShrink: 1,
        overflow: 'hidden',
        paddingHorizontal: spacing.small,
        paddingVertical: 2,
        borderRadius: radii.tag,
        backgroundColor: `${colors.text}14`
    },
    date: { marginLeft: 'auto', paddingVertical: 2 }
}));
