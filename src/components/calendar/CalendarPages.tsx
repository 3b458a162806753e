import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pager } from '@/components/ui/Pager';
import { DAYS_PER_WEEK } from '@/constants/time';
import { getMonth, getYear, type Month } from '@/domain/dates/months';
import type { CalendarCursor } from '@/hooks/calendar/useCalendarCursor';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';
import type { Day } from '@/schemas/fields';

import { Agenda } from './Agenda';
import { MonthGrid } from './month/MonthGrid';
import { WeekdayHeader } from './month/WeekdayHeader';
import { Timeline } from './timeline/Timeline';
import { YearOverview } from './year/YearOverview';

/** The header, weekday row and tab bar, as estimated for the render before the first layout. */
const ESTIMATED_CHROME_HEIGHT = 240;

interface CalendarPagesProps {
    cursor: CalendarCursor;
    /** The day that the pane beside the calendar shows, if there is one. */
    selectedDay: Day | undefined;
    onOpenDay: (day: Day) => void;
    onOpenMonth: (month: Month) => void;
}

/** The body of the Calendar tab in the current mode. */
export function CalendarPages({ cursor, selectedDay, onOpenDay, onOpenMonth }: CalendarPagesProps) {
    const { mode, day, periods, showPeriod } = cursor;
    const window = useWindowDimensions();
    const { size, onLayout } = useMeasuredSize();
    const { width, height } = size ?? { width: window.width, height: window.height - ESTIMATED_CHROME_HEIGHT };

    function renderPage(pageIndex: number): ReactNode {
        const firstDay = periods.getFirstDay(pageIndex);
        if (mode === 'year') {
            return (
                <YearOverview
                    year={getYear(firstDay)}
                    width={width}
                    onOpenMonth={onOpenMonth}
                />
            );
        }
        if (mode === 'month') {
            return (
                <MonthGrid
                    month={getMonth(firstDay)}
                    isVisible={getMonth(firstDay) === getMonth(day)}
                    width={width}
                    height={height}
                    selectedDay={selectedDay}
                    onOpenDay={onOpenDay}
                />
            );
        }
        if (mode === 'week') {
            return (
                <Timeline
                    firstDay={firstDay}
                    dayCount={DAYS_PER_WEEK}
                    width={width}
                    onOpenDay={onOpenDay}
                />
            );
        }
        // Another day of the week moves the timeline; the day on screen opens its page.
        const handleOpenDay = (pressedDay: Day) =>
            pressedDay === firstDay ? onOpenDay(pressedDay) : cursor.showDay(pressedDay);
        return (
            <Timeline
                firstDay={firstDay}
                dayCount={1}
                width={width}
                onOpenDay={handleOpenDay}
            />
        );
    }

    return (
        <>
            {mode === 'month' && <WeekdayHeader />}
            <View
                onLayout={onLayout}
                style={styles.pages}
            >
                {mode === 'agenda' ? (
                    <Agenda
                        key={periods.getIndex(day)}
                        initialDay={day}
                        onOpenDay={onOpenDay}
                    />
                ) : (
                    <Pager
                        key={mode}
                        pageIndex={periods.getIndex(day)}
                        onPageChange={showPeriod}
                        renderPage={renderPage}
                    />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
