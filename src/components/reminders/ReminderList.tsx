import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { palette } from '@/constants/palette';
import { listCompletedReminders, listOpenReminders } from '@/database/reminders/reminderRepository';
import { allReminderTables } from '@/database/reminders/reminderTables';
import { getReminderSection, reminderSections } from '@/domain/reminders/describeReminder';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import { useToday } from '@/hooks/useClock';

import { ReminderGroup } from './ReminderGroup';
import { SystemReminderNotice } from './SystemReminderNotice';

const OPEN_PAGE_SIZE = 50;
const COMPLETED_PAGE_SIZE = 10;

/** The reminders that have started, by due date, and the latest completed ones. */
export function ReminderList() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const { items: openReminders, loadMore: loadMoreOpen } = usePagedQuery({
        queryKey: ['openReminders', today],
        tables: allReminderTables,
        pageSize: OPEN_PAGE_SIZE,
        query: (orm, limit) => listOpenReminders(orm, today, limit)
    });
    const { items: completedReminders, loadMore: loadMoreCompleted } = usePagedQuery({
        queryKey: ['completedReminders'],
        tables: allReminderTables,
        pageSize: COMPLETED_PAGE_SIZE,
        query: listCompletedReminders
    });
    if (!openReminders || !completedReminders) {
        return null;
    }
    return (
        <ScrollContent>
            <SystemReminderNotice />
            {openReminders.length === 0 && (
                <EmptyState
                    icon="bell"
                    iconColor={palette.orange}
                    title={t('reminders.empty.title')}
                    message={t('reminders.empty.message')}
                    action={{
                        icon: 'plus',
                        label: t('reminders.add'),
                        onPress: () => navigation.navigate('NewReminder')
                    }}
                />
            )}
            {reminderSections.map((section) => (
                <ReminderGroup
                    key={section}
                    title={t(`reminders.sections.${section}`)}
                    reminders={openReminders.filter((reminder) => getReminderSection(reminder, today) === section)}
                />
            ))}
            {loadMoreOpen && (
                <TextButton
                    label={t('common.showMore')}
                    onPress={loadMoreOpen}
                />
            )}
            <ReminderGroup
                title={t('reminders.sections.completed')}
                reminders={completedReminders}
            />
            {loadMoreCompleted && (
                <TextButton
                    label={t('reminders.showMoreCompleted')}
                    onPress={loadMoreCompleted}
                />
            )}
        </ScrollContent>
    );
}
