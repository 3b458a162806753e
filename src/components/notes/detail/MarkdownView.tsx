import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/layout';
import {
    getBlockText,
    type MarkdownBlock,
    type MarkdownCheckbox,
    parseMarkdown,
    toggleCheckbox
} from '@/domain/notes/parseMarkdown';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useHaptics } from '@/hooks/ui/useHaptics';
import { useTheme } from '@/hooks/ui/useTheme';

import { MarkdownText } from './MarkdownText';

const LIST_INDENT = 24;
/** Bounds the number of views that a very long note mounts at once. */
const BLOCKS_PER_PAGE = 300;

function BlockText({ block }: { block: MarkdownBlock }) {
    const styles = useStyles();
    const isHeading = block.kind === 'heading';
    const isChecked = block.checkbox?.isChecked;
    return block.cells.map((spans, index) => (
        <MarkdownText
            key={index}
            spans={spans}
            role={isHeading ? 'heading' : undefined}
            weight={isHeading ? 'medium' : undefined}
            variant={block.headingLevel === 2 ? 'heading' : 'body'}
            tone={isChecked || block.isQuoted ? 'textMuted' : 'text'}
            style={[styles.text, block.headingLevel === 1 && styles.firstLevelHeading, isChecked && styles.checked]}
        />
    ));
}

function BlockView({ block, onToggle }: { block: MarkdownBlock; onToggle?: (checkbox: MarkdownCheckbox) => void }) {
    const { kind, checkbox, listLabel, listDepth, isQuoted } = block;
    const styles = useStyles();
    const { colors } = useTheme();
    const marginLeft = (listLabel ? listDepth - 1 : listDepth) * LIST_INDENT;
    const style = [styles.block, styles[kind], isQuoted && styles.quoted, { marginLeft }];
    if (checkbox) {
        return (
            <Touchable
                role="checkbox"
                aria-label={getBlockText(block)}
                aria-checked={checkbox.isChecked}
                disabled={!onToggle}
                onPress={() => onToggle?.(checkbox)}
                style={[style, styles.checkbox]}
            >
                <CheckCircle
                    isChecked={checkbox.isChecked}
                    color={colors.accentText}
                />
                <BlockText block={block} />
            </Touchable>
        );
    }
    return (
        <View style={style}>
            {listLabel && (
                <Text
                    tone="textMuted"
                    style={styles.listLabel}
                >
                    {listLabel}
                </Text>
            )}
            {kind !== 'rule' && <BlockText block={block} />}
        </View>
    );
}

interface MarkdownViewProps {
    source: string;
    /** Receives `source` with one checkbox toggled. Without it the checkboxes are disabled. */
    onChange?: (source: string) => void;
}

export function MarkdownView({ source, onChange }: MarkdownViewProps) {
    const { t } = useTranslation();
    const haptics = useHaptics();
    const blocks = useMemo(() => parseMarkdown(source), [source]);
    const [visibleCount, setVisibleCount] = useState(BLOCKS_PER_PAGE);

    function handleToggle(checkbox: MarkdownCheckbox) {
        haptics.playSelection();
        onChange?.(toggleCheckbox(source, checkbox));
    }

    return (
        <>
            {blocks.slice(0, visibleCount).map((block, index) => (
                <BlockView
                    key={index}
                    block={block}
                    onToggle={onChange && handleToggle}
                />
            ))}
            {blocks.length > visibleCount && (
                <TextButton
                    label={t('common.showMore')}
                    onPress={() => setVisibleCount(visibleCount + BLOCKS_PER_PAGE)}
                />
            )}
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    block: { flexDirection: 'row', gap: spacing.small },
    paragraph: { paddingVertical: spacing.tight },
    heading: { paddingTop: 12, paddingBottom: 2 },
    code: {
        marginVertical: spacing.tight,
        padding: spacing.gap,
        borderRadius: radii.iconSquare,
        backgroundColor: colors.surfaceMuted
    },
    rule: { height: 1, marginVertical: 12, backgroundColor: colors.border },
    tableRow: { paddingVertical: 6, borderBottomWidth: 1, borderBottomColor: colors.border },
    quoted: { paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.accent },
    checkbox: { minHeight: sizes.touchTarget, gap: spacing.gap, paddingVertical: 11 },
    listLabel: { minWidth: LIST_INDENT - spacing.small, textAlign: 'center' },
    text: { flex: 1 },
    firstLevelHeading: { fontSize: 20, lineHeight: 28 },
    checked: { textDecorationLine: 'line-through' }
}));
