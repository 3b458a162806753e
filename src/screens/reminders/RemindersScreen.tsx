import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReminderList } from '@/components/reminders/ReminderList';
import { StackScreen } from '@/components/ui/StackScreen';

export function RemindersScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <StackScreen
            title={t('reminders.title')}
            addButton={{ label: t('reminders.new'), onPress: () => navigation.navigate('NewReminder') }}
        >
            <ReminderList />
        </StackScreen>
    );
}
