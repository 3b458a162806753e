import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/ui/DetailPane';
import { IconButton } from '@/components/ui/IconButton';

import { ReminderList } from './ReminderList';

/** The reminders beside the tasks, on a wide screen. */
export function RemindersPane() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <DetailPane
            title={t('reminders.title')}
            actions={
                <IconButton
                    icon="plus"
                    label={t('reminders.new')}
                    onPress={() => navigation.navigate('NewReminder')}
                />
            }
        >
            <ReminderList />
        </DetailPane>
    );
}
