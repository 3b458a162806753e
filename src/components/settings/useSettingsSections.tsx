import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSettingsRows } from '@/components/backup/BackupSettingsRows';
import { CalendarAccountSettings } from '@/components/externalCalendars/CalendarAccountSettings';
import { PremiumSettingsRow } from '@/components/premium/PremiumSettingsRow';
import { NotificationSettings } from '@/components/reminders/NotificationSettings';
import { AccountSettingsRows } from '@/components/sync/AccountSettingsRows';
import { RowCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { palette } from '@/constants/palette';
import { useLayout } from '@/hooks/ui/useLayout';
import { useAppServices } from '@/hooks/useAppServices';

import { AppearanceSettings } from './AppearanceSettings';
import { FormatSettings } from './FormatSettings';
import { ShortcutList } from './ShortcutList';

interface SettingsSection {
    title: string;
    icon: IconName;
    color: string;
    content: ReactNode;
}

export function useSettingsSections(): SettingsSection[] {
    const { t } = useTranslation();
    const { isWide } = useLayout();
    const { commandSource } = useAppServices().platform;
    const accountRows = (
        <RowCard>
            <PremiumSettingsRow />
            <BackupSettingsRows />
            <AccountSettingsRows />
        </RowCard>
    );
    const sections: SettingsSection[] = [
        {
            title: t('externalCalendars.settingsTitle'),
            icon: 'calendar',
            color: palette.red,
            content: <CalendarAccountSettings />
        },
        { title: t('settings.appearance'), icon: 'droplet', color: palette.purple, content: <AppearanceSettings /> },
        { title: t('settings.formats'), icon: 'clock', color: palette.teal, content: <FormatSettings /> },
        { title: t('settings.notifications'), icon: 'bell', color: palette.orange, content: <NotificationSettings /> },
        { title: t('settings.accountAndData'), icon: 'user', color: palette.blue, content: accountRows }
    ];
    if (commandSource && isWide) {
        sections.push({
            title: t('settings.shortcuts.title'),
            icon: 'command',
            color: palette.slate,
            content: <ShortcutList />
        });
    }
    return sections;
}
