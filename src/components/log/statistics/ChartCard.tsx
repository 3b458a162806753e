import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { formatRelativeDay, formatTime } from '@/domain/dates/dateLabels';
import { joinValueParts } from '@/domain/log/Metric';
import { getSeriesColor } from '@/domain/log/logColors';
import { metrics } from '@/domain/log/logTypeRules';
import type { Sample } from '@/domain/log/statistics';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { useLogColor } from '@/hooks/log/useLogColor';
import type { MetricWindow } from '@/hooks/log/useMetricWindow';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';

import { LineChart } from './LineChart';

export function ChartCard({ metricWindow }: { metricWindow: MetricWindow }) {
    const { metricType, dayCount, dayRange, samples, summary } = metricWindow;
    const { t } = useTranslation();
    const today = useToday();
    const units = useDisplayUnits();
    const color = useLogColor(metricType);
    const [selection, setSelection] = useState<{ samples: Sample[]; index: number } | null>(null);
    // A selection lapses when the samples change.
    const selectedIndex = selection?.samples === samples ? selection.index : null;
    const selectedSample = selectedIndex === null ? undefined : samples[selectedIndex];
    const metric = metrics[metricType];
    const formatValues = (values: number[]) => joinValueParts(metric.formatValues(values, units));

    if (!summary) {
        return (
            <Card style={styles.empty}>
                <IconSquare
                    icon="trending-up"
                    color={color}
                    size={48}
                />
                <Text
                    tone="textMuted"
                    style={styles.emptyText}
                >
                    {t('log.statistics.empty', { count: dayCount })}
                </Text>
            </Card>
        );
    }

    function describeSample({ day, time, values }: Sample): string {
        return joinDetails(
            formatValues(values),
            formatRelativeDay(day, today),
            time && formatTime(time, units.clockFormat)
        );
    }

    return (
        <Card style={styles.card}>
            {selectedSample ? (
                <Text
                    variant="secondary"
                    weight="semibold"
                >
                    {describeSample(selectedSample)}
                </Text>
            ) : (
                <View style={styles.legend}>
                    <Text
                        variant="secondary"
                        tone="textMuted"
                        style={styles.axisLabel}
                    >
                        {metric.getAxisLabel(units)}
                    </Text>
                    {metric.listSeriesNames?.().map((name, index) => (
                        <Fragment key={name}>
                            <ColorDot color={getSeriesColor(color, index)} />
                            <Text variant="secondary">{name}</Text>
                        </Fragment>
                    ))}
                </View>
            )}
            <LineChart
                label={t('log.statistics.summary', {
                    name: t(`log.types.${metricType}`),
                    count: dayCount,
                    average: formatValues(summary.average),
                    minimum: formatValues(summary.minimum),
                    maximum: formatValues(summary.maximum)
                })}
                samples={samples}
                dayRange={dayRange}
                metric={metric}
                color={color}
                selectedIndex={selectedIndex}
                onSelect={(index) => setSelection({ samples, index })}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.small },
    legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    axisLabel: { flexGrow: 1 },
    empty: { minHeight: 241, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
    emptyText: { textAlign: 'center' }
});
