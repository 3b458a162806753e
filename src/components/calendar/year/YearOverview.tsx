import chunk from 'lodash/chunk';
import { memo, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { getYearRange, listMonthsOfYear, type Month } from '@/domain/dates/months';
import { useBusyDayColors } from '@/hooks/calendar/useCalendarItems';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { MonthThumbnail } from './MonthThumbnail';

const MIN_THREE_COLUMN_WIDTH = 560;

interface YearOverviewProps {
    year: number;
    width: number;
    onOpenMonth: (month: Month) => void;
}

export const YearOverview = memo(function YearOverview({ year, width, onOpenMonth }: YearOverviewProps) {
    const styles = useStyles();
    const busyDayColors = useDeferredValue(useBusyDayColors(getYearRange(year))) ?? {};
    return (
        <ScrollView
            style={styles.page}
            contentContainerStyle={styles.content}
        >
            {chunk(listMonthsOfYear(year), width < MIN_THREE_COLUMN_WIDTH ? 2 : 3).map((months) => (
                <View
                    key={months[0]}
                    style={styles.row}
                >
                    {months.map((month) => (
                        <MonthThumbnail
                            key={month}
                            month={month}
                            busyDayColors={busyDayColors}
                            onPress={() => onOpenMonth(month)}
                        />
                    ))}
                </View>
            ))}
        </ScrollView>
    );
});

const useStyles = createThemedStyles((colors) => ({
    page: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
    content: { flexGrow: 1, gap: spacing.gap, padding: 12, paddingBottom: sizes.addButtonClearance },
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.gap }
}));
