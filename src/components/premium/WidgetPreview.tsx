import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/log/cards/Sparkline';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type {
    ChecklistContent,
    FigureContent,
    MonthWidgetContent,
    WidgetContent,
    WidgetPalette
} from '@/schemas/widgets/widgetSnapshot';

const figureIcons: Record<FigureContent['icon'], IconName> = {
    exam: 'book-open',
    weight: 'scale-bathroom',
    refresh: 'rotate-cw'
};

interface PreviewProps<Content> {
    content: Content;
    colors: WidgetPalette;
}

/** Draws a home screen widget inside the app, from the same content as the real one. */
export function WidgetPreview({ content, colors }: PreviewProps<WidgetContent>) {
    return (
        <View
            accessible
            role="img"
            aria-label={content.label}
            style={[styles.widget, { backgroundColor: colors.background }]}
        >
            {content.layout === 'checklist' && (
                <ChecklistPreview
                    content={content}
                    colors={colors}
                />
            )}
            {content.layout !== 'checklist' && (
                <View style={styles.line}>
                    {content.layout === 'figure' && (
                        <View style={[styles.icon, { backgroundColor: colors.accentSoft }]}>
                            <Icon
                                name={figureIcons[content.icon]}
                                size={16}
                                color={colors.accent}
                            />
                        </View>
                    )}
                    <Text
                        isCompact
                        variant="secondary"
                        weight="medium"
                        color={colors.accent}
                        style={styles.lineText}
                    >
                        {content.title}
                    </Text>
                </View>
            )}
            {content.layout === 'month' && (
                <MonthPreview
                    content={content}
                    colors={colors}
                />
            )}
            {content.layout === 'figure' && (
                <FigurePreview
                    content={content}
                    colors={colors}
                />
            )}
        </View>
    );
}

function ChecklistPreview({ content: { title, summary, rows, emptyText }, colors }: PreviewProps<ChecklistContent>) {
    return (
        <View style={styles.checklist}>
            <View>
                <Text
                    isCompact
                    weight="semibold"
                    color={colors.text}
                >
                    {title}
                </Text>
                <Text
                    isCompact
                    numberOfLines={1}
                    variant="caption"
                    color={colors.mutedText}
                >
                    {summary}
                </Text>
            </View>
            {rows.length === 0 && (
                <Text
                    isCompact
                    variant="secondary"
                    color={colors.mutedText}
                >
                    {emptyText}
                </Text>
            )}
            {rows.slice(0, 4).map(({ text, isDone }, index) => (
                <View
                    key={index}
                    style={styles.line}
                >
                    <Icon
                        name={isDone ? 'check-circle' : 'circle'}
                        size={15}
                        color={colors.accent}
                    />
                    <Text
                        isCompact
                        numberOfLines={1}
                        variant="secondary"
                        color={isDone ? colors.mutedText : colors.text}
                        style={styles.lineText}
                    >
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}

function MonthPreview({ content: { rows, todayText }, colors }: PreviewProps<MonthWidgetContent>) {
    const todayStyle = { color: colors.onToday, backgroundColor: colors.today };
    return rows.map((cells, rowIndex) => (
        <View
            key={rowIndex}
            style={styles.week}
        >
            {cells.map((text, index) => (
                <Text
                    key={index}
                    allowFontScaling={false}
                    variant="cell"
                    color={rowIndex === 0 ? colors.mutedText : colors.text}
                    style={[styles.day, text === todayText && todayStyle]}
                >
                    {text}
                </Text>
            ))}
        </View>
    ));
}

function FigurePreview({ content: { value, detail, caption, trend }, colors }: PreviewProps<FigureContent>) {
    return (
        <View style={styles.figure}>
            {value ? (
                <Text
                    allowFontScaling={false}
                    numberOfLines={1}
                    variant="display"
                    color={colors.text}
                    style={styles.value}
                >
                    {value}
                </Text>
            ) : null}
            {detail ? (
                <Text
                    isCompact
                    numberOfLines={2}
                    variant="secondary"
                    color={colors.text}
                >
                    {detail}
                </Text>
            ) : null}
            {caption ? (
                <Text
                    isCompact
                    variant="caption"
                    color={colors.mutedText}
                >
                    {caption}
                </Text>
            ) : null}
            {trend.length > 1 && (
                <Sparkline
                    values={trend}
                    color={colors.accent}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    widget: { flexBasis: '40%', flexGrow: 1, minHeight: 158, padding: 12, borderRadius: 20 },
    checklist: { gap: 6 },
    icon: { padding: 6, borderRadius: 9 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    lineText: { flex: 1 },
    week: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginHorizontal: -3
    },
    day: { width: 16, overflow: 'hidden', borderRadius: 8, lineHeight: 16, textAlign: 'center' },
    figure: { flexGrow: 1, justifyContent: 'flex-end' },
    value: { fontSize: 26, lineHeight: 34 }
});
