import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/layout';
import { useRejectedWrites } from '@/hooks/externalCalendars/useExternalCalendars';
import { useGoogleAccount } from '@/hooks/externalCalendars/useGoogleAccount';
import { useAppServices } from '@/hooks/useAppServices';
import type { SourceConnection } from '@/services/externalCalendars/SourceConnection';

function InsetNotice(props: ComponentProps<typeof Notice>) {
    return (
        <View style={styles.inset}>
            <Notice {...props} />
        </View>
    );
}

function ReconnectNotice({ connection }: { connection: SourceConnection }) {
    const { t } = useTranslation();
    const { status } = useStore(connection.store);
    const { connectGoogle } = useGoogleAccount();
    const action = { label: t('externalCalendars.google.reconnect'), onPress: connectGoogle };
    return (
        status === 'unauthorized' && (
            <InsetNotice
                icon="cloud-off"
                text={t('externalCalendars.google.notice')}
                action={action}
            />
        )
    );
}

/** Notices above the calendar about problems with external calendars. */
export function CalendarNotices() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { google } = useAppServices().externalCalendars.connections;
    const count = useRejectedWrites().length;
    return (
        <>
            {google && <ReconnectNotice connection={google} />}
            {count > 0 && (
                <InsetNotice
                    isError
                    text={t('externalCalendars.rejected.notice', { count })}
                    action={{
                        label: t('externalCalendars.rejected.review'),
                        onPress: () => navigation.navigate('Calendars')
                    }}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 12, paddingBottom: spacing.tight } });
