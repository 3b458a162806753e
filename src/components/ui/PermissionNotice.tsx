import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/useAppServices';

import { Notice } from './Notice';

type Permission = 'calendars' | 'camera' | 'notifications' | 'reminders' | 'steps';

/** Takes the place of a section whose permission the user denied. */
export function PermissionNotice({ permission }: { permission: Permission }) {
    const { t } = useTranslation();
    const { openSystemSettings } = useAppServices().platform;
    return (
        <Notice
            icon="lock"
            title={t(`common.accessDenied.${permission}`)}
            text={t('common.allowAccess')}
            action={openSystemSettings ? { label: t('common.openSettings'), onPress: openSystemSettings } : undefined}
        />
    );
}
