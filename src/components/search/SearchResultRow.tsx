import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { formatLongDay, formatRelativeDay } from '@/domain/dates/dateLabels';
import type { SearchKind, SearchResult } from '@/domain/search/SearchResult';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';

import { HighlightedText } from './HighlightedText';
import { searchKindViews } from './searchKindViews';

interface SearchResultRowProps {
    kind: SearchKind;
    result: SearchResult;
    terms: string[];
}

export function SearchResultRow({ kind, result: { title, text, day, path }, terms }: SearchResultRowProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useToday();
    const linkTo = useLinkTo();
    const fallbackTitle = day ? formatLongDay(day, today) : t('notes.untitled');

    function openResult() {
        Keyboard.dismiss();
        linkTo(path);
    }

    return (
        <Touchable
            onPress={openResult}
            style={styles.row}
        >
            <IconSquare {...searchKindViews[kind]} />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <HighlightedText
                        text={title || fallbackTitle}
                        terms={title ? terms : []}
                        numberOfLines={2}
                        style={styles.texts}
                    />
                    {title !== '' && day && (
                        <Text
                            isCompact
                            variant="secondary"
                            tone="textMuted"
                        >
                            {formatRelativeDay(day, today)}
                        </Text>
                    )}
                </View>
                {text !== '' && (
                    <HighlightedText
                        text={text}
                        terms={terms}
                        variant="secondary"
                        tone="textMuted"
                        numberOfLines={2}
                    />
                )}
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        marginHorizontal: spacing.gutter,
        marginBottom: 6,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    texts: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small }
}));
