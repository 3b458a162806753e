import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { useRunAction } from '@/hooks/ui/useRunAction';
import { useAppServices } from '@/hooks/useAppServices';
import type { SourceConnection } from '@/services/externalCalendars/SourceConnection';

export function DeviceCalendarsRow({ connection }: { connection: SourceConnection }) {
    const { t } = useTranslation();
    const { deviceCalendarSource } = useAppServices().platform;
    const { status } = useStore(connection.store);
    const runAction = useRunAction();

    async function connectDevice() {
        await deviceCalendarSource?.requestPermission();
        await connection.connectSource();
    }

    return (
        <>
            <SwitchRow
                icon="smartphone"
                iconColor={palette.blue}
                title={t('externalCalendars.device.title')}
                value={status !== 'off'}
                onChange={(isOn) =>
                    runAction('Switching device calendars', isOn ? connectDevice : connection.disconnectSource)
                }
            />
            {status === 'unauthorized' && (
                <View style={styles.notice}>
                    <PermissionNotice permission="calendars" />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.gap, paddingBottom: spacing.gap } });
