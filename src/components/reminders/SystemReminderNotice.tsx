import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useRunAction } from '@/hooks/ui/useRunAction';
import { useAppServices } from '@/hooks/useAppServices';

/** Says why the system's reminders are missing or out of date, and offers the remedy. */
export function SystemReminderNotice() {
    const { t } = useTranslation();
    const runAction = useRunAction();
    const { systemCache, systemStateStore } = useAppServices().reminders;
    const { permission, hasRefreshFailed } = useStore(systemStateStore);
    if (!systemCache) {
        return null;
    }
    if (hasRefreshFailed) {
        return (
            <Notice
                isError
                text={t('reminders.refreshFailed')}
                action={{ label: t('common.retry'), onPress: () => void systemCache.refreshCache() }}
            />
        );
    }
    if (permission === 'undetermined') {
        return (
            <Notice
                icon="bell"
                text={t('reminders.accessPrompt')}
                action={{
                    label: t('reminders.allow'),
                    onPress: () => runAction('Requesting reminders access', systemCache.requestAccess)
                }}
            />
        );
    }
    return permission === 'denied' ? <PermissionNotice permission="reminders" /> : null;
}
