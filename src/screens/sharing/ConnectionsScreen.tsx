import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConnectionSections } from '@/components/sharing/ConnectionSections';
import { InviteCodeCard } from '@/components/sharing/InviteCodeCard';
import { ReceivedItemsSection } from '@/components/sharing/ReceivedItemsSection';
import { SentItemsSection } from '@/components/sharing/SentItemsSection';
import { SignInPrompt } from '@/components/sync/SignInPrompt';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { SECOND_MS } from '@/constants/time';
import { useConnections } from '@/hooks/sharing/useConnections';
import { useSession } from '@/hooks/sync/useSession';
import { useAppServices } from '@/hooks/useAppServices';

/** Two people often connect side by side, and expect to see each other's answer at once. */
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function ConnectionsScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { refreshNow, refreshStore } = useAppServices().sharing;
    const { outcome } = useStore(refreshStore);
    const { status, account } = useSession();
    const connections = useConnections();

    useFocusEffect(
        useCallback(() => {
            refreshNow();
            const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
            return () => clearInterval(timer);
        }, [refreshNow])
    );

    return (
        <StackScreen title={t('sharing.title')}>
            <ScrollContent>
                {!account && (
                    <SignInPrompt
                        icon="users"
                        title={t('sharing.signedOut.title')}
                        message={t('sharing.signedOut.message')}
                    />
                )}
                {status === 'expired' && (
                    <Notice
                        icon="log-in"
                        text={t('sharing.expired')}
                        action={{ label: t('sync.signIn.title'), onPress: () => navigation.navigate('SignIn') }}
                    />
                )}
                {status === 'active' && outcome === 'failed' && (
                    <Notice
                        icon="cloud-off"
                        text={t('sharing.offline')}
                        action={{ label: t('common.retry'), onPress: refreshNow }}
                    />
                )}
                {account && connections && (
                    <>
                        <InviteCodeCard code={account.inviteCode} />
                        <ConnectionSections
                            connections={connections}
                            isLoading={status === 'active' && outcome === 'pending'}
                        />
                        <SentItemsSection />
                        <ReceivedItemsSection />
                    </>
                )}
            </ScrollContent>
        </StackScreen>
    );
}
