import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { searchKindViews } from '@/components/search/searchKindViews';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import { palette } from '@/constants/palette';
import { EVENING_ALERT_TIME, MORNING_ALERT_TIME } from '@/domain/reminders/alerts';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { useRunAction } from '@/hooks/ui/useRunAction';
import { useAppServices } from '@/hooks/useAppServices';
import { notificationTopics } from '@/schemas/reminders/notificationPreferences';

const { event, reminder, assignment, exam, log } = searchKindViews;
const topicViews = { events: event, reminders: reminder, assignments: assignment, exams: exam, logPrompt: log };

export function NotificationSettings() {
    const { t } = useTranslation();
    const formatTime = useTimeFormatter();
    const runAction = useRunAction();
    const { preferencesStore, permissionStore, requestPermission } = useAppServices().reminders.notifications;
    const { disabledTopics, logPromptTime } = useStore(preferencesStore);
    const { permission } = useStore(permissionStore);
    const times = { morning: formatTime(MORNING_ALERT_TIME), evening: formatTime(EVENING_ALERT_TIME) };
    return (
        <>
            {permission === 'granted' && Platform.OS === 'web' && (
                <Notice text={t('reminders.notifications.whileOpen')} />
            )}
            {permission === 'denied' && <PermissionNotice permission="notifications" />}
            {permission === 'undetermined' && (
                <Notice
                    icon="bell-off"
                    text={t('reminders.notifications.accessPrompt')}
                    action={{
                        label: t('reminders.allow'),
                        onPress: () => runAction('Requesting notification permission', requestPermission)
                    }}
                />
            )}
            <RowCard>
                {notificationTopics.map((topic) => (
                    <SwitchRow
                        key={topic}
                        icon={topicViews[topic].icon}
                        iconColor={topicViews[topic].color}
                        title={t(`reminders.notifications.topics.${topic}.title`)}
                        subtitle={t(`reminders.notifications.topics.${topic}.hint`, times)}
                        value={!disabledTopics.includes(topic)}
                        onChange={() => preferencesStore.setState({ disabledTopics: xor(disabledTopics, [topic]) })}
                    />
                ))}
                {!disabledTopics.includes('logPrompt') && (
                    <ListRow
                        icon="clock"
                        iconColor={palette.slate}
                        title={t('reminders.notifications.promptTime')}
                    >
                        <TimeField
                            label={t('reminders.notifications.promptTime')}
                            value={logPromptTime}
                            onChange={(time) => preferencesStore.setState({ logPromptTime: time })}
                        />
                    </ListRow>
                )}
            </RowCard>
        </>
    );
}
