import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { palette } from '@/constants/palette';
import { useExternalCalendars } from '@/hooks/externalCalendars/useExternalCalendars';
import { useGoogleAccount } from '@/hooks/externalCalendars/useGoogleAccount';
import type { SourceConnection } from '@/services/externalCalendars/SourceConnection';

export function GoogleAccountRow({ connection }: { connection: SourceConnection }) {
    const { t } = useTranslation();
    const { status } = useStore(connection.store);
    const { isConnecting, connectGoogle, disconnectGoogle } = useGoogleAccount();
    const accountName = useExternalCalendars()?.find(({ source }) => source === 'google')?.accountName;
    const statusText = (status === 'connected' && accountName) || t(`externalCalendars.google.statuses.${status}`);
    const needsSignIn = status === 'off' || status === 'unauthorized';
    return (
        <>
            <ListRow
                icon="google"
                iconColor={palette.red}
                title={t('externalCalendars.google.title')}
                subtitle={isConnecting ? t('externalCalendars.google.connecting') : statusText}
            >
                {needsSignIn ? (
                    <TextButton
                        variant="secondary"
                        label={t(
                            status === 'off' ? 'externalCalendars.google.connect' : 'externalCalendars.google.reconnect'
                        )}
                        onPress={connectGoogle}
                    />
                ) : (
                    <TextButton
                        variant="secondary"
                        tone="textMuted"
                        label={t('externalCalendars.google.disconnect')}
                        onPress={disconnectGoogle}
                    />
                )}
            </ListRow>
            {status === 'unauthorized' && (
                <ListRow
                    icon="log-out"
                    iconColor={palette.slate}
                    title={t('externalCalendars.google.disconnect')}
                    hasChevron={false}
                    onPress={disconnectGoogle}
                />
            )}
        </>
    );
}
