import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/useAppServices';

import { Notice } from './Notice';

/** Takes the place of a section whose permission the user denied. */
export function PermissionNotice() {
    const { t } = useTranslation();
    const { openSystemSettings } = useAppServices().platform;
    return (
        <Notice
            icon="lock"
            text={t('common.allowAccess')}
            action={openSystemSettings ? { label: t('common.openSettings'), onPress: openSystemSettings } : undefined}
        />
    );
}
