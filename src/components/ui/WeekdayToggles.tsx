import xor from 'lodash/xor';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { listWeekdays } from '@/domain/dates/days';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekdayTogglesProps {
    /** The accessible name of the group. */
    label: string;
    value: number[];
    /** Receives the selected ISO weekdays in the order of the user's week. */
    onChange: (weekdays: number[]) => void;
}

export function WeekdayToggles({ label, value, onChange }: WeekdayTogglesProps) {
    const styles = useStyles();
    const weekdays = listWeekdays(useSetting('weekStart'));

    function toggleWeekday(toggledWeekday: number) {
        const selectedWeekdays = xor(value, [toggledWeekday]);
        onChange(weekdays.filter((weekday) => selectedWeekdays.includes(weekday)));
    }

    return (
        <View
            role="group"
            aria-label={label}
            style={styles.days}
        >
            {weekdays.map((weekday) => {
                const isSelected = value.includes(weekday);
                return (
                    <Touchable
                        key={weekday}
                        role="checkbox"
                        aria-label={formatWeekday(weekday)}
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(weekday)}
                        style={[styles.day, isSelected && styles.selected]}
                    >
                        <Text
                            isCompact
                            numberOfLines={1}
                            variant="secondary"
                            weight={isSelected ? 'medium' : 'regular'}
                            tone={isSelected ? 'onAccent' : 'textMuted'}
                        >
                            {formatWeekday(weekday, 'short')}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    days: { flexDirection: 'row', gap: spacing.tight },
    day: {
        flex: 1,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.segment,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent }
}));
