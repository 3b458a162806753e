import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { getWeekRange, listDays } from '@/domain/dates/days';
import { useSetting } from '@/hooks/settings/useSetting';
import type { Day } from '@/schemas/fields';

import { DayButton } from '../DayButton';

export function WeekStrip({ selectedDay, onSelect }: { selectedDay: Day; onSelect: (day: Day) => void }) {
    const days = listDays(getWeekRange(selectedDay, useSetting('weekStart')));
    return (
        <View style={styles.strip}>
            {days.map((day) => (
                <DayButton
                    key={day}
                    day={day}
                    selectedDay={selectedDay}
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
