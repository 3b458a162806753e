import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/sync/AccountCard';
import { AccountSettingsRows } from '@/components/sync/AccountSettingsRows';
import { RejectionList } from '@/components/sync/RejectionList';
import { SignInPrompt } from '@/components/sync/SignInPrompt';
import { SyncStatusRows } from '@/components/sync/SyncStatusRows';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSession } from '@/hooks/sync/useSession';

export function AccountScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { status, account } = useSession();
    return (
        <StackScreen title={t('sync.title')}>
            <ScrollContent>
                {account ? (
                    <>
                        <AccountCard account={account} />
                        <RowCard>
                            <SyncStatusRows
                                onPress={status === 'expired' ? () => navigation.navigate('SignIn') : undefined}
                            />
                        </RowCard>
                        <RejectionList />
                        <Notice
                            icon="copy"
                            text={t('sync.conflictHint')}
                        />
                        <RowCard>
                            <AccountSettingsRows />
                        </RowCard>
                    </>
                ) : (
                    <SignInPrompt />
                )}
            </ScrollContent>
        </StackScreen>
    );
}
