import { StyleSheet, View } from 'react-native';

import { DayButton } from '../DayButton';
import type { DayEmphasis } from '../DayNumber';

import { sizes, spacing } from '@/constants/layout';
import { getWeekRange, listDays } from '@/domain/dates/days';
import { useSetting } from '@/hooks/settings/useSetting';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

export function WeekStrip({ selectedDay, onSelect }: { selectedDay: Day; onSelect: (day: Day) => void }) {
    const today = useToday();
    const days = listDays(getWeekRange(selectedDay, useSetting('weekStart')));

    function getEmphasis(day: Day): DayEmphasis {
        if (day === today) {
            return day === selectedDay ? 'today' : 'unselectedToday';
        }
        return day === selectedDay ? 'selected' : 'none';
    }

    return (
        <View style={styles.strip}>
            {days.map((day) => (
                <DayButton
                    key={day}
                    day={day}
                    emphasis={getEmphasis(day)}
                    onPress={() => onSelect(day)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        width: '100%',
        maxWidth: sizes.maxListWidth,
        alignSelf: 'center',
        flexDirection: 'row',
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.small
    }
});
