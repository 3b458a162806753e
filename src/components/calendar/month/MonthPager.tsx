import { useWindowDimensions, View } from 'react-native';

import { MonthGrid } from './MonthGrid';
import { WEEK_NUMBER_WIDTH } from './monthMetrics';

import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { listWeekdays } from '@/domain/dates/days';
import { addMonths, countMonthsBetween, type Month } from '@/domain/dates/months';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import type { Day } from '@/schemas/fields';

/** The month of page 0. */
const ORIGIN_MONTH = '2000-01';
/** The header, weekday row and tab bar, as estimated for the render before the first layout. */
const ESTIMATED_CHROME_HEIGHT = 240;

interface MonthPagerProps {
    month: Month;
    onMonthChange: (month: Month) => void;
    onOpenDay: (day: Day) => void;
}

export function MonthPager({ month, onMonthChange, onOpenDay }: MonthPagerProps) {
    const styles = useStyles();
    const weekStart = useSetting('weekStart');
    const showWeekNumbers = useSetting('showWeekNumbers');
    const window = useWindowDimensions();
    const { size, onLayout } = useMeasuredSize();
    return (
        <>
            <View
                aria-hidden
                style={[styles.weekdays, showWeekNumbers && { paddingLeft: WEEK_NUMBER_WIDTH }]}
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
            <View
                onLayout={onLayout}
                style={styles.pages}
            >
                <Pager
                    pageIndex={countMonthsBetween(ORIGIN_MONTH, month)}
                    onPageChange={(pageIndex) => onMonthChange(addMonths(ORIGIN_MONTH, pageIndex))}
                    renderPage={(pageIndex) => (
                        <MonthGrid
                            month={addMonths(ORIGIN_MONTH, pageIndex)}
                            width={size?.width ?? window.width}
                            height={size?.height ?? window.height - ESTIMATED_CHROME_HEIGHT}
                            onOpenDay={onOpenDay}
                        />
                    )}
                />
            </View>
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    weekdays: { flexDirection: 'row', paddingVertical: 5, borderBottomWidth: 1, borderBottomColor: colors.border },
    weekday: { flex: 1, fontSize: 12, textAlign: 'center' },
    pages: { flex: 1 }
}));
