import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { createLazySkiaComponent } from '@/components/ui/skia/createLazySkiaComponent';
import { DAYS_PER_WEEK } from '@/constants/time';
import { textVariants } from '@/constants/typography';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { countDaysBetween, type DayRange, getWeekday } from '@/domain/dates/days';
import type { Metric } from '@/domain/log/Metric';
import { findNearestSampleIndex, layOutChart, listAxisDays } from '@/domain/log/chartLayout';
import type { Sample } from '@/domain/log/statistics';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import { dayjs } from '@/lib/dayjs';

const PLOT_HEIGHT = 170;
const AXIS_WIDTH = 44;
const DATE_LABEL_COUNT = 4;

const LazyChartCanvas = createLazySkiaComponent(async () => (await import('./ChartCanvas')).ChartCanvas);

interface LineChartProps {
    /** The accessible name, which stands in for the picture. */
    label: string;
    /** Must not be empty. */
    samples: Sample[];
    dayRange: DayRange;
    metric: Metric;
    color: string;
    selectedIndex: number | null;
    onSelect: (sampleIndex: number) => void;
}

export function LineChart({ label, samples, dayRange, metric, color, selectedIndex, onSelect }: LineChartProps) {
    const { t } = useTranslation();
    const { size, onLayout } = useMeasuredSize();
    const layout = useMemo(
        () => size && layOutChart(samples, dayRange, metric, size),
        [samples, dayRange, metric, size]
    );
    const isOneWeek = countDaysBetween(dayRange.firstDay, dayRange.lastDay) < DAYS_PER_WEEK;

    function selectNearestSample({ x }: { x: number }) {
        if (layout) {
            onSelect(findNearestSampleIndex(layout, x));
        }
    }

    // A vertical drag fails this gesture and scrolls the screen.
    const scrub = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onBegin(selectNearestSample)
        .onUpdate(selectNearestSample);

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={styles.chart}
        >
            <GestureDetector
                gesture={scrub}
                touchAction="pan-y"
            >
                <View
                    testID="chart-plot"
                    collapsable={false}
                    onLayout={onLayout}
                    style={styles.plot}
                >
                    {layout && (
                        <LazyChartCanvas
                            layout={layout}
                            color={color}
                            selectedIndex={selectedIndex}
                        />
                    )}
                </View>
            </GestureDetector>
            {layout?.ticks.map((tick) => (
                <Text
                    key={tick.label}
                    allowFontScaling={false}
                    variant="caption"
                    tone="textMuted"
                    style={[styles.tick, { top: tick.y }]}
                >
                    {tick.label}
                </Text>
            ))}
            <View style={styles.days}>
                {listAxisDays(dayRange, isOneWeek ? DAYS_PER_WEEK : DATE_LABEL_COUNT).map((day) => (
                    <Text
                        key={day}
                        isCompact
                        variant="caption"
                        tone="textMuted"
                        style={styles.day}
                    >
                        {isOneWeek
                            ? formatWeekday(getWeekday(day), 'short')
                            : dayjs(day).format(t('dates.formats.date'))}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { paddingRight: AXIS_WIDTH },
    plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
    tick: { position: 'absolute', right: 0, marginTop: -textVariants.caption.lineHeight / 2 },
    days: { flexDirection: 'row' },
    day: { flex: 1, textAlign: 'center' }
});
