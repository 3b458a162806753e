import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiaryCard } from '@/components/diary/DiaryCard';
import { DayLogs } from '@/components/log/DayLogs';
import { DayNotes } from '@/components/notes/DayNotes';
import { DayReminders } from '@/components/reminders/DayReminders';
import { DayTasks } from '@/components/tasks/DayTasks';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { suggestStartTime } from '@/domain/events/eventFields';
import { useCalendarItems } from '@/hooks/calendar/useCalendarContent';
import { useTasksOfDay } from '@/hooks/tasks/useTasks';
import { useAppServices } from '@/hooks/useAppServices';
import type { Day } from '@/schemas/fields';

import { CalendarItemCard } from '../CalendarItemCard';

/** Everything about one day. */
export const DayOverview = memo(function DayOverview({ day }: { day: Day }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clockStore } = useAppServices();
    const items = useCalendarItems({ firstDay: day, lastDay: day }, 'full');
    const tasks = useTasksOfDay(day);
    // Every section starts its query at once, and they appear together so that none of them jumps.
    const isLoaded = items !== undefined && tasks !== undefined;

    function openNewEvent() {
        navigation.navigate('NewEvent', { startDay: day, startTime: suggestStartTime(day, clockStore.getState()) });
    }

    return (
        <View style={isLoaded ? styles.page : styles.hidden}>
            <ScrollContent>
                {items?.map((item) => (
                    <CalendarItemCard
                        key={item.key}
                        item={item}
                        day={day}
                    />
                ))}
                {items?.length === 0 && (
                    <Notice
                        icon="calendar"
                        text={t('calendar.day.noEvents')}
                        action={{ label: t('calendar.day.addEvent'), onPress: openNewEvent }}
                    />
                )}
                <DayTasks
                    day={day}
                    tasks={tasks ?? []}
                />
                <DayReminders day={day} />
                <DayLogs day={day} />
                <DayNotes day={day} />
                <DiaryCard
                    key={day}
                    day={day}
                />
            </ScrollContent>
        </View>
    );
});

const styles = StyleSheet.create({ page: { flex: 1 }, hidden: { display: 'none' } });
