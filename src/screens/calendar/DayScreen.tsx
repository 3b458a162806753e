import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPager, type DaySegment } from '@/components/calendar/day/DayPager';
import { WeekStrip } from '@/components/calendar/day/WeekStrip';
import { QuickAddSheet } from '@/components/calendar/quickAdd/QuickAddSheet';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { addDays } from '@/domain/dates/days';
import { useCommands } from '@/hooks/ui/useCommands';
import { useSetRouteParams } from '@/hooks/ui/useSetRouteParams';
import { useToday } from '@/hooks/useClock';
import { type Day, daySchema } from '@/schemas/fields';

type DayParams = { day: Day; segment?: DaySegment };

export function DayScreen({ route: { params } }: StaticScreenProps<DayParams>) {
    const { t } = useTranslation();
    const today = useToday();
    const setParams = useSetRouteParams<DayParams>();
    const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
    const stepDay = (step: number) => setParams({ day: addDays(params.day, step) });
    useCommands({
        newItem: () => setIsQuickAddOpen(true),
        today: () => setParams({ day: today }),
        previous: () => stepDay(-1),
        next: () => stepDay(1)
    });
    if (!daySchema.safeParse(params.day).success) {
        return <NotFoundScreen />;
    }
    return (
        <StackScreen
            title={formatLongDay(params.day, today)}
            actions={
                <IconButton
                    icon="plus"
                    label={t('calendar.quickAdd.title')}
                    onPress={() => setIsQuickAddOpen(true)}
                />
            }
        >
            <WeekStrip
                selectedDay={params.day}
                onSelect={(day) => setParams({ day })}
            />
            <DayPager
                day={params.day}
                segment={params.segment === 'page' ? 'page' : 'overview'}
                onDayChange={(day) => setParams({ day })}
                onSegmentChange={(segment) => setParams({ segment })}
            />
            {isQuickAddOpen && (
                <QuickAddSheet
                    day={params.day}
                    onClose={() => setIsQuickAddOpen(false)}
                />
            )}
        </StackScreen>
    );
}
