import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarPages } from '@/components/calendar/CalendarPages';
import { ModePill } from '@/components/calendar/ModePill';
import { MonthTitle } from '@/components/calendar/MonthTitle';
import { TodayButton } from '@/components/calendar/TodayButton';
import type { DaySegment } from '@/components/calendar/day/DayPager';
import { DayPane } from '@/components/calendar/day/DayPane';
import { QuickAddSheet } from '@/components/calendar/quickAdd/QuickAddSheet';
import { CalendarNotices } from '@/components/externalCalendars/CalendarNotices';
import { AdBanner } from '@/components/premium/AdBanner';
import { SearchButton } from '@/components/search/SearchButton';
import { IconButton } from '@/components/ui/IconButton';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { getMonth, type Month } from '@/domain/dates/months';
import { useCalendarCursor } from '@/hooks/calendar/useCalendarCursor';
import { useUpdateSettings } from '@/hooks/settings/useSetting';
import { useCommands } from '@/hooks/ui/useCommands';
import { useLayout } from '@/hooks/ui/useLayout';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

export function CalendarScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const { isWide, hasTwoPanes } = useLayout();
    const updateSettings = useUpdateSettings();
    const cursor = useCalendarCursor();
    const { day, showDay } = cursor;
    const [segment, setSegment] = useState<DaySegment>('overview');
    const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

    const stepPeriod = (step: number) => cursor.showPeriod(cursor.periods.getIndex(day) + step);
    const showMonth = (month: Month) => showDay(month === getMonth(today) ? today : `${month}-01`);
    const openDayScreen = (openedDay: Day) => navigation.navigate('Day', { day: openedDay });

    function openMonth(month: Month) {
        showMonth(month);
        updateSettings({ calendarMode: 'month' });
    }
    useCommands({ today: cursor.showToday, previous: () => stepPeriod(-1), next: () => stepPeriod(1) });

    // A rotation that removes the second pane keeps its page open, as a screen.
    const keepPageOpen = useEffectEvent(() => {
        if (segment === 'page' && navigation.isFocused()) {
            navigation.navigate('Day', { day, segment });
        }
    });
    useEffect(() => {
        if (!hasTwoPanes) {
            keepPageOpen();
        }
    }, [hasTwoPanes]);

    const actions = (
        <>
            <TodayButton
                day={day}
                onPress={cursor.showToday}
            />
            {isWide && (
                <IconButton
                    icon="chevron-left"
                    label={t('calendar.previous')}
                    onPress={() => stepPeriod(-1)}
                />
            )}
            {isWide && (
                <IconButton
                    icon="chevron-right"
                    label={t('calendar.next')}
                    onPress={() => stepPeriod(1)}
                />
            )}
            <SearchButton />
            <ModePill />
        </>
    );
    const dayPane = (
        <DayPane
            day={day}
            segment={segment}
            onDayChange={showDay}
            onSegmentChange={setSegment}
        />
    );
    return (
        <SplitView detail={dayPane}>
            <TabScreen
                background="surface"
                title={
                    <MonthTitle
                        month={getMonth(day)}
                        isYearOnly={cursor.mode === 'year'}
                        onMonthChange={cursor.mode === 'year' ? openMonth : showMonth}
                    />
                }
                actions={actions}
                addButton={{ label: t('calendar.quickAdd.title'), onPress: () => setIsQuickAddOpen(true) }}
            >
                <CalendarNotices />
                <CalendarPages
                    cursor={cursor}
                    selectedDay={hasTwoPanes ? day : undefined}
                    onOpenDay={hasTwoPanes ? showDay : openDayScreen}
                    onOpenMonth={openMonth}
                />
                <AdBanner />
                {isQuickAddOpen && (
                    <QuickAddSheet
                        day={day}
                        onClose={() => setIsQuickAddOpen(false)}
                    />
                )}
            </TabScreen>
        </SplitView>
    );
}
