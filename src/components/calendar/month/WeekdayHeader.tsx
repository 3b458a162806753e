import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { listWeekdays } from '@/domain/dates/days';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { WEEK_NUMBER_WIDTH } from './monthMetrics';

export function WeekdayHeader() {
    const styles = useStyles();
    const weekStart = useSetting('weekStart');
    const showWeekNumbers = useSetting('showWeekNumbers');
    return (
        <View
            aria-hidden
            style={[styles.row, showWeekNumbers && { paddingLeft: WEEK_NUMBER_WIDTH }]}
        >
            {listWeekdays(weekStart).map((weekday) => (
                <Text
                    key={weekday}
                    isCompact
                    variant="caption"
                    tone="textMuted"
                    style={styles.weekday}
                >
                    {formatWeekday(weekday, 'short')}
                </Text>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: { flexDirection: 'row', paddingVertical: 5, borderBottomWidth: 1, borderBottomColor: colors.border },
    weekday: { flex: 1, fontSize: 12, textAlign: 'center' }
}));
