// The widget library calls these components outside React, where the compiler's hook would throw.
'use no memo';

import clamp from 'lodash/clamp';
import { FlexWidget } from 'react-native-android-widget';

import { DAYS_PER_WEEK } from '@/constants/time';
import type { ChartSize } from '@/domain/log/chartLayout';
import { buildSparklinePath } from '@/domain/log/sparkline';
import type {
    ChecklistContent,
    FigureContent,
    MonthWidgetContent,
    WidgetPalette
} from '@/schemas/widgets/widgetSnapshot';

import { WidgetDrawing, WidgetIcon } from './WidgetDrawing';
import { toHexColor, WidgetText } from './WidgetText';

// The library calls these components as plain functions, so they can use neither hooks nor fragments.

const TITLE_HEIGHT = 20;
const ROW_HEIGHT = 26;
const SPARKLINE_HEIGHT = 28;

const fillStyle = { width: 'match_parent', height: 'match_parent' } as const;
const rowStyle = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
const centeredStyle = { alignItems: 'center', justifyContent: 'center' } as const;

interface LayoutProps<Content> {
    content: Content;
    colors: WidgetPalette;
    /** The space inside the widget's padding. */
    size: ChartSize;
}

export function ChecklistLayout({ content, colors, size }: LayoutProps<ChecklistContent>) {
    const rowCount = Math.max(1, Math.floor(size.height / ROW_HEIGHT) - 1);
    return (
        <FlexWidget style={fillStyle}>
            <FlexWidget style={{ ...rowStyle, height: ROW_HEIGHT, justifyContent: 'space-between' }}>
                <WidgetText
                    text={content.title}
                    size={16}
                    color={colors.text}
                    weight="semibold"
                />
                <WidgetText
                    text={content.summary}
                    size={12}
                    color={colors.mutedText}
                />
            </FlexWidget>
            {content.rows.length === 0 && (
                <WidgetText
                    text={content.emptyText}
                    size={14}
                    color={colors.mutedText}
                />
            )}
            {content.rows.slice(0, rowCount).map(({ text, isDone }, index) => (
                <FlexWidget
                    key={index}
                    style={{ ...rowStyle, height: ROW_HEIGHT, flexGap: 8 }}
                >
                    <WidgetIcon
                        name={isDone ? 'checked' : 'unchecked'}
                        color={colors.accent}
                    />
                    <WidgetText
                        text={text}
                        size={14}
                        color={isDone ? colors.mutedText : colors.text}
                    />
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}

export function MonthLayout({ content: { title, rows, todayText }, colors, size }: LayoutProps<MonthWidgetContent>) {
    const cellSize = {
        width: Math.floor(size.width / DAYS_PER_WEEK),
        height: Math.floor((size.height - TITLE_HEIGHT) / rows.length)
    };
    const diameter = Math.min(cellSize.width, cellSize.height);
    const circleStyle = { ...centeredStyle, width: diameter, height: diameter, borderRadius: diameter / 2 };

    function renderDay(text: string, color: string) {
        const isToday = text === todayText;
        return (
            <FlexWidget style={isToday ? { ...circleStyle, backgroundColor: toHexColor(colors.today) } : circleStyle}>
                <WidgetText
                    text={text}
                    size={clamp(Math.round(diameter * 0.6), 8, 15)}
                    color={isToday ? colors.onToday : color}
                />
            </FlexWidget>
        );
    }

    return (
        <FlexWidget style={fillStyle}>
            <WidgetText
                text={title}
                size={13}
                color={colors.accent}
                weight="medium"
            />
            {rows.map((cells, rowIndex) => (
                <FlexWidget
                    key={rowIndex}
                    style={rowStyle}
                >
                    {cells.map((text, index) => (
                        <FlexWidget
                            key={index}
                            style={{ ...centeredStyle, ...cellSize }}
                        >
                            {renderDay(text, rowIndex === 0 ? colors.mutedText : colors.text)}
                        </FlexWidget>
                    ))}
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}

export function FigureLayout({
    content: { icon, title, value, detail, caption, trend },
    colors,
    size
}: LayoutProps<FigureContent>) {
    const sparklineSize = { width: size.width, height: SPARKLINE_HEIGHT };
    return (
        <FlexWidget style={fillStyle}>
            <FlexWidget style={{ ...rowStyle, flexGap: 8 }}>
                <FlexWidget style={{ padding: 5, borderRadius: 9, backgroundColor: toHexColor(colors.accentSoft) }}>
                    <WidgetIcon
                        name={icon}
                        color={colors.accent}
                    />
                </FlexWidget>
                <WidgetText
                    text={title}
                    size={13}
                    color={colors.accent}
                    weight="medium"
                />
            </FlexWidget>
            <FlexWidget style={{ flex: 1 }} />
            {value && (
                <WidgetText
                    text={value}
                    size={26}
                    color={colors.text}
                    weight="semibold"
                />
            )}
            {detail && (
                <WidgetText
                    text={detail}
                    size={14}
                    color={colors.text}
                    lineCount={value ? 1 : 2}
                />
            )}
            {caption && (
                <WidgetText
                    text={caption}
                    size={12}
                    color={colors.mutedText}
                />
            )}
            {trend.length > 1 && (
                <WidgetDrawing
                    size={sparklineSize}
                    color={colors.accent}
                    path={buildSparklinePath(trend, sparklineSize)}
                />
            )}
        </FlexWidget>
    );
}
