import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CalendarItemCard } from '@/components/calendar/CalendarItemCard';
import { Notice } from '@/components/ui/Notice';
import type { CalendarItem } from '@/domain/calendar/CalendarItem';
import { suggestStartTime } from '@/domain/events/eventFields';
import { useAppServices } from '@/hooks/useAppServices';
import type { Day } from '@/schemas/fields';

export function DayEvents({ day, items }: { day: Day; items: CalendarItem[] }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clockStore } = useAppServices();

    function openNewEvent() {
        navigation.navigate('NewEvent', { startDay: day, startTime: suggestStartTime(day, clockStore.getState()) });
    }

    if (items.length === 0) {
        return (
            <Notice
                icon="calendar"
                text={t('calendar.day.noEvents')}
                action={{ label: t('calendar.day.addEvent'), onPress: openNewEvent }}
            />
        );
    }
    return items.map((item) => (
        <CalendarItemCard
            key={item.key}
            item={item}
            day={day}
        />
    ));
}
