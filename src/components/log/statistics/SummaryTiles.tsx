import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { metrics } from '@/domain/log/logTypeRules';
import { summaryFigures } from '@/domain/log/statistics';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import type { MetricWindow } from '@/hooks/log/useMetricWindow';

import { ValueText } from '../ValueText';

/** Below this width, "124/79" and "7 h 40 min" fit a tile only at the smaller size. */
const LARGE_VALUE_MIN_WIDTH = 380;

export function SummaryTiles({ metricWindow: { metricType, summary } }: { metricWindow: MetricWindow }) {
    const { t } = useTranslation();
    const units = useDisplayUnits();
    const { width } = useWindowDimensions();
    const emptyParts = [{ amount: t('log.noValue'), unit: '' }];

    return (
        <View style={styles.tiles}>
            {summaryFigures.map((figure) => (
                <Card
                    key={figure}
                    accessible
                    style={styles.tile}
                >
                    <Text
                        isCompact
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
    tiles: { flexDirection: 'row', gap: spacing.small },
    tile: { flex: 1, paddingVertical: 12, paddingLeft: 12, paddingRight: spacing.tight }
});
