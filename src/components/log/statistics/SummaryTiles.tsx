import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { metrics } from '@/domain/log/logTypeRules';
import { summaryFigures } from '@/domain/log/statistics';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import type { MetricWindow } from '@/hooks/log/useMetricWindow';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { ValueText } from '../ValueText';

/** Below this width, "124/79" and "7 h 40 min" fit a tile only at the smaller size. */
const LARGE_VALUE_MIN_WIDTH = 380;

export function SummaryTiles({ metricWindow: { metricType, summary } }: { metricWindow: MetricWindow }) {
    const { t } = useTranslation();
    const units = useDisplayUnits();
    const { width } = useWindowDimensions();
    const { hasLargeText } = useFontScale();
    const emptyParts = [{ amount: t('log.noValue'), unit: '' }];

    return (
        <View style={[styles.tiles, !hasLargeText && styles.row]}>
            {summaryFigures.map((figure) => (
                <Card
                    key={figure}
                    accessible
                    style={hasLargeText ? [styles.row, styles.wideTile] : styles.tile}
                >
                    <Text
                        variant="caption"
                        tone="textMuted"
                    >
                        {t(`log.statistics.${figure}`)}
                    </Text>
                    <ValueText
                        parts={summary ? metrics[metricType].formatValues(summary[figure], units) : emptyParts}
                        fontSize={width < LARGE_VALUE_MIN_WIDTH ? 16 : 20}
                    />
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { gap: spacing.small },
    row: { flexDirection: 'row' },
    wideTile: { alignItems: 'center', justifyContent: 'space-between', paddingVertical: spacing.small },
    tile: { flex: 1, paddingVertical: 12, paddingLeft: 12, paddingRight: spacing.tight }
});
