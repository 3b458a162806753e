import { useTranslation } from 'react-i18next';

import { CalendarAccountSettings } from '@/components/externalCalendars/CalendarAccountSettings';
import { BackupSettingsRows } from '@/components/backup/BackupSettingsRows';
import { PremiumSettingsRow } from '@/components/premium/PremiumSettingsRow';
import { NotificationSettings } from '@/components/reminders/NotificationSettings';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { FormatSettings } from '@/components/settings/FormatSettings';
import { AccountSettingsRows } from '@/components/sync/AccountSettingsRows';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { RowCard } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';

export function SettingsScreen() {
    const { t } = useTranslation();
    return (
        <StackScreen title={t('settings.title')}>
            <ScrollContent>
                <SyncStatusCard />
                <CalendarAccountSettings />
                <AppearanceSettings />
                <FormatSettings />
                <NotificationSettings />
                <SectionTitle title={t('settings.accountAndData')} />
                <RowCard>
                    <PremiumSettingsRow />
                    <BackupSettingsRows />
                    <AccountSettingsRows />
                </RowCard>
            </ScrollContent>
        </StackScreen>
    );
}
