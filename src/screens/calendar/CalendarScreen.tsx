import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthTitle } from '@/components/calendar/MonthTitle';
import { TodayButton } from '@/components/calendar/TodayButton';
import { MonthPager } from '@/components/calendar/month/MonthPager';
import { QuickAddSheet } from '@/components/calendar/quickAdd/QuickAddSheet';
import { AdBanner } from '@/components/premium/AdBanner';
import { SearchButton } from '@/components/search/SearchButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { getMonth, type Month } from '@/domain/dates/months';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

export function CalendarScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
    // Null follows today, also across midnight.
    const [browsedDay, setBrowsedDay] = useState<Day | null>(null);
    const visibleDay = browsedDay ?? today;

    const showMonth = (month: Month) => setBrowsedDay(month === getMonth(today) ? null : `${month}-01`);
    const openDay = useCallback((day: Day) => navigation.navigate('Day', { day }), [navigation]);

    return (
        <TabScreen
            background="surface"
            title={
                <MonthTitle
                    month={getMonth(visibleDay)}
                    onMonthChange={showMonth}
                />
            }
            actions={
                <>
                    {browsedDay && <TodayButton onPress={() => setBrowsedDay(null)} />}
                    <SearchButton />
                </>
            }
            addButton={{ label: t('calendar.quickAdd.title'), onPress: () => setIsQuickAddOpen(true) }}
        >
            <MonthPager
                month={getMonth(visibleDay)}
                onMonthChange={showMonth}
                onOpenDay={openDay}
            />
            <AdBanner />
            {isQuickAddOpen && (
                <QuickAddSheet
                    day={visibleDay}
                    onClose={() => setIsQuickAddOpen(false)}
                />
            )}
        </TabScreen>
    );
}
