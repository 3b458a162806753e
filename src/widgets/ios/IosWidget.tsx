import { Chart, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    background,
    clipShape,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    privacySensitive,
    widgetURL
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type {
    ChecklistContent,
    FigureContent,
    MonthWidgetContent,
    WidgetContent,
    WidgetSnapshot
} from '@/schemas/widgets/widgetSnapshot';

/** Empty for the system's placeholder. */
export interface IosWidgetProps {
    content?: WidgetContent;
    palettes?: WidgetSnapshot['palettes'];
}

/**
 * The layout of every iOS widget. The directive compiles this function to a string that runs in the widget
 * extension, so it can use only its parameters, its own inner functions and the unaliased names of `@expo/ui`.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
    'widget';

    const { content, palettes } = props;
    if (!content || !palettes) {
        return (
            <Image
                systemName="leaf"
                modifiers={[containerBackground('#00000000', 'widget')]}
            />
        );
    }
    const colors = palettes[environment.colorScheme ?? 'light'];
    const family = environment.widgetFamily;
    const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
    // An iPad also shows home screen sizes on its lock screen, in the vibrant mode.
    const isLockScreen =
        family.startsWith('accessory') || (content.isPrivate && environment.widgetRenderingMode === 'vibrant');
    // A tinted home screen gives text and fills the same colour, so there fills must be translucent.
    const translucentFill = '#ffffff40';
    const fullSize = 1000;

    function renderText(
        text: string,
        size: number,
        color: string,
        weight: 'regular' | 'semibold' = 'regular',
        lineCount = 1
    ) {
        const modifiers = [
            font({ size, weight, design: 'rounded' }),
            foregroundStyle(color),
            lineLimit(lineCount),
            minimumScaleFactor(0.8)
        ];
        return text ? <Text modifiers={modifiers}>{text}</Text> : null;
    }

    function renderLockScreen({ value, detail }: WidgetContent['lockScreen']) {
        if (family === 'accessoryInline') {
            return <Text>{detail ? value + ' · ' + detail : value}</Text>;
        }
        return (
            <VStack
                alignment="leading"
                spacing={0}
            >
                {renderText(value, 18, '#ffffff', 'semibold')}
                {renderText(detail, 14, '#ffffff', 'regular', 2)}
            </VStack>
        );
    }

    function renderChecklist({ title, summary, rows, emptyText }: ChecklistContent) {
        return (
            <VStack
                alignment="leading"
                spacing={7}
            >
                <HStack>
                    {renderText(title, 16, colors.text, 'semibold')}
                    <Spacer />
                    {family !== 'systemSmall' && renderText(summary, 12, colors.mutedText)}
                </HStack>
                {rows.length === 0 && renderText(emptyText, 14, colors.mutedText)}
                {rows.slice(0, family === 'systemLarge' ? rows.length : 4).map(({ text, isDone }, index) => (
                    <HStack
                        key={index}
                        spacing={8}
                    >
                        <Image
                            systemName={isDone ? 'checkmark.circle.fill' : 'circle'}
                            size={16}
                            color={colors.accent}
                        />
                        {renderText(text, 14, isDone ? colors.mutedText : colors.text)}
                    </HStack>
                ))}
            </VStack>
        );
    }

    function renderDayCell(text: string, color: string, isToday: boolean) {
        const todayFill = isFullColor ? colors.today : translucentFill;
        return (
            <VStack
                modifiers={[
                    frame({ width: 16, height: 16 }),
                    background(isToday ? todayFill : '#00000000'),
                    clipShape('circle')
                ]}
            >
                {renderText(text || ' ', 10, isToday ? colors.onToday : color, 'semibold')}
            </VStack>
        );
    }

    function renderMonth({ title, rows, todayText }: MonthWidgetContent) {
        return (
            <VStack
                alignment="leading"
                spacing={0}
            >
                {renderText(title, 13, colors.accent, 'semibold')}
                {rows.map((cells, rowIndex) => (
                    <HStack
                        key={rowIndex}
                        spacing={0}
                    >
                        {cells.map((text, index) => (
                            <VStack
                                key={index}
                                modifiers={[frame({ maxWidth: fullSize, maxHeight: fullSize })]}
                            >
                                {renderDayCell(
                                    text,
                                    rowIndex === 0 ? colors.mutedText : colors.text,
                                    text === todayText
                                )}
                            </VStack>
                        ))}
                    </HStack>
                ))}
            </VStack>
        );
    }

    function renderFigure({ icon, title, value, detail, caption, trend }: FigureContent) {
        const symbolNames = { exam: 'book', weight: 'scalemass', refresh: 'arrow.clockwise' } as const;
        return (
            <VStack
                alignment="leading"
                spacing={1}
            >
                <HStack spacing={8}>
                    <VStack
                        modifiers={[
                            frame({ width: 28, height: 28 }),
                            background(isFullColor ? colors.accentSoft : translucentFill),
                            clipShape('roundedRectangle', 9)
                        ]}
                    >
                        <Image
                            systemName={symbolNames[icon]}
                            size={14}
                            color={colors.accent}
                        />
                    </VStack>
                    {renderText(title, 13, colors.accent, 'semibold')}
                </HStack>
                <Spacer />
                {renderText(value, 28, colors.text, 'semibold')}
                {renderText(detail, 14, colors.text, 'regular', 2)}
                {renderText(caption, 12, colors.mutedText)}
                {trend.length > 1 && (
                    <Chart
                        type="line"
                        data={trend.map((y, x) => ({ x, y }))}
                        showGrid={false}
                        lineStyle={{ color: colors.accent, width: 2, pointSize: 0 }}
                        modifiers={[frame({ height: 28 })]}
                    />
                )}
            </VStack>
        );
    }

    return (
        <VStack
            modifiers={[
                frame({ maxWidth: fullSize, maxHeight: fullSize, alignment: isLockScreen ? 'leading' : 'topLeading' }),
                privacySensitive(content.isPrivate && !isLockScreen),
                containerBackground(isLockScreen ? '#00000000' : colors.background, 'widget'),
                widgetURL(content.url)
            ]}
        >
            {isLockScreen && renderLockScreen(content.lockScreen)}
            {!isLockScreen && content.layout === 'checklist' && renderChecklist(content)}
            {!isLockScreen && content.layout === 'month' && renderMonth(content)}
            {!isLockScreen && content.layout === 'figure' && renderFigure(content)}
        </VStack>
    );
}
