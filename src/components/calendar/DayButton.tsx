import { StyleSheet } from 'react-native';

import { type DayEmphasis, DayNumber } from './DayNumber';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatLongDay, formatWeekday } from '@/domain/dates/dateLabels';
import { getWeekday } from '@/domain/dates/days';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

/** A weekday initial above a day number. */
export function DayButton({ day, emphasis, onPress }: { day: Day; emphasis: DayEmphasis; onPress: () => void }) {
    const today = useToday();
    return (
        <Touchable
            aria-label={formatLongDay(day, today)}
            onPress={onPress}
            style={styles.button}
        >
            <Text
                isCompact
                variant="caption"
                tone="textMuted"
            >
                {formatWeekday(getWeekday(day), 'initial')}
            </Text>
            <DayNumber
                day={day}
                emphasis={emphasis}
                size={32}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({ button: { flex: 1, alignItems: 'center', gap: 1 } });
