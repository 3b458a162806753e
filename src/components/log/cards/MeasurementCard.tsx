import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { summarizeRecentEntries } from '@/domain/log/summarizeRecentEntries';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { useLogColor } from '@/hooks/log/useLogColor';
import { useRecentEntries } from '@/hooks/log/useLogEntries';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';
import type { LogType } from '@/schemas/log/logType';

import { LogTypeIcon } from '../LogTypeIcon';
import { ValueText } from '../ValueText';

import { Sparkline } from './Sparkline';

const SPARKLINE_SAMPLE_COUNT = 7;
const MIN_WIDTH = 130;

interface MeasurementCardProps {
    type: LogType;
    day: Day;
    onPress: () => void;
}

/** A half-width card with the latest value of `type` on or before `day`. */
export function MeasurementCard({ type, day, onPress }: MeasurementCardProps) {
    const { t } = useTranslation();
    const { fontScale } = useFontScale();
    const entries = useRecentEntries(type, day);

    return (
        <Touchable
            onPress={onPress}
            style={[styles.tile, { minWidth: MIN_WIDTH * Math.min(fontScale, 2) }]}
        >
            <Card style={styles.card}>
                <View style={styles.line}>
                    <LogTypeIcon type={type} />
                    <Text
                        variant="secondary"
                        weight="medium"
                        style={styles.label}
                    >
                        {t(`log.types.${type}`)}
                    </Text>
                </View>
                {entries && (
                    <LatestValue
                        type={type}
                        day={day}
                        entries={entries}
                    />
                )}
            </Card>
        </Touchable>
    );
}

function LatestValue({ type, day, entries }: { type: LogType; day: Day; entries: LogEntry[] }) {
    const { t } = useTranslation();
    const today = useToday();
    const color = useLogColor(type);
    const summary = summarizeRecentEntries(entries, useDisplayUnits());

    if (!summary) {
        return (
            <View style={styles.line}>
                <Icon
                    name="plus"
                    size={16}
                    tone="accentText"
                />
                <Text
                    variant="secondary"
                    weight="medium"
                    tone="accentText"
                    style={styles.label}
                >
                    {t(`log.prompts.${type}`)}
                </Text>
            </View>
        );
    }
    return (
        <>
            <View style={styles.value}>
                <ValueText
                    parts={summary.valueParts}
                    fontSize={26}
                />
                <Text
                    variant="caption"
                    tone="textMuted"
                >
                    {summary.day === day ? summary.description : formatRelativeDay(summary.day, today)}
                </Text>
            </View>
            <Sparkline
                values={summary.trendValues.slice(-SPARKLINE_SAMPLE_COUNT)}
                color={color}
            />
        </>
    );
}

const styles = StyleSheet.create({
    tile: { flexBasis: '40%', flexGrow: 1 },
    card: { flexGrow: 1, minHeight: 104, justifyContent: 'space-between', gap: spacing.tight },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
    label: { flex: 1 },
    value: { flexGrow: 1 }
});
