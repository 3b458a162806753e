import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatLongDay, formatWeekday } from '@/domain/dates/dateLabels';
import { getWeekday } from '@/domain/dates/days';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { type DayEmphasis, DayNumber } from './DayNumber';

function getEmphasis(isToday: boolean, isSelected: boolean): DayEmphasis {
    if (isToday) {
        return isSelected ? 'today' : 'unselectedToday';
    }
    return isSelected ? 'selected' : 'none';
}

/** A weekday initial above a day number. */
export function DayButton({ day, selectedDay, onPress }: { day: Day; selectedDay: Day; onPress: () => void }) {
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
                emphasis={getEmphasis(day === today, day === selectedDay)}
                isLarge
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({ button: { flex: 1, alignItems: 'center', gap: 1 } });
