import chunk from 'lodash/chunk';
import { memo, useDeferredValue, useMemo } from 'react';

import { DAYS_PER_WEEK } from '@/constants/time';
import { listDays } from '@/domain/dates/days';
import { getMonthGridRange, type Month } from '@/domain/dates/months';
import { type MonthContent, useMonthContent } from '@/hooks/calendar/useMonthContent';
import { useSetting } from '@/hooks/settings/useSetting';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Day } from '@/schemas/fields';

import { MonthWeek } from './MonthWeek';
import { calculateMonthMetrics, WEEK_NUMBER_WIDTH } from './monthMetrics';

const emptyContent: MonthContent = { items: [], undoneTaskCounts: {}, markersByDay: {} };

interface MonthGridProps {
    month: Month;
    isVisible: boolean;
    width: number;
    height: number;
    selectedDay: Day | undefined;
    onOpenDay: (day: Day) => void;
}

export const MonthGrid = memo(function MonthGrid({
    month,
    isVisible,
    width,
    height,
    selectedDay,
    onOpenDay
}: MonthGridProps) {
    const weekStart = useSetting('weekStart');
    const showWeekNumbers = useSetting('showWeekNumbers');
    const { compactFontScale } = useFontScale();
    const range = useMemo(() => getMonthGridRange(month, weekStart), [month, weekStart]);
    const weeks = useMemo(() => chunk(listDays(range), DAYS_PER_WEEK), [range]);
    const latestContent = useMonthContent(month, range) ?? emptyContent;
    // A deferred render is interruptible, so filling a neighbouring month does not block a tap or a swipe.
    const deferredContent = useDeferredValue(latestContent);
    const content = isVisible ? latestContent : deferredContent;

    const cellWidth = (width - (showWeekNumbers ? WEEK_NUMBER_WIDTH : 0)) / DAYS_PER_WEEK;
    const cellHeight = height / weeks.length;
    const metrics = useMemo(
        () => calculateMonthMetrics(cellWidth, cellHeight, compactFontScale),
        [cellWidth, cellHeight, compactFontScale]
    );
    return weeks.map((days) => (
        <MonthWeek
            key={days[0]}
            month={month}
            days={days}
            content={content}
            metrics={metrics}
            selectedDay={selectedDay}
            hasWeekNumber={showWeekNumbers}
            onOpenDay={onOpenDay}
        />
    ));
});
