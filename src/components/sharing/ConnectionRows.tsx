import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useAppServices } from '@/hooks/useAppServices';
import type { Connection } from '@protocol/sharing';

import { PersonLabel } from './PersonLabel';

export function RequestRow({ connection }: { connection: Connection }) {
    const { t } = useTranslation();
    const { sharing } = useAppServices();
    const acceptance = useServerAction(sharing.acceptInvitation, { showsErrorToast: true });
    const removal = useServerAction(sharing.removeConnection, { showsErrorToast: true });
    const { displayName: name, inviteDirection } = connection;
    const isBusy = acceptance.isPending || removal.isPending;
    return (
        <Row style={styles.row}>
            <PersonLabel
                connection={connection}
                subtitle={t(`sharing.requests.${inviteDirection}`)}
            />
            <View style={styles.buttons}>
                <IconButton
                    icon="x"
                    label={t(inviteDirection === 'sent' ? 'sharing.requests.cancel' : 'sharing.requests.decline', {
                        name
                    })}
                    isDisabled={isBusy}
                    onPress={() => removal.runAction(connection)}
                />
                {inviteDirection === 'received' && (
                    <IconButton
                        icon="check"
                        variant="selected"
                        label={t('sharing.requests.accept', { name })}
                        isDisabled={isBusy}
                        onPress={() => acceptance.runAction(connection)}
                    />
                )}
            </View>
        </Row>
    );
}

export function PeerRow({ connection }: { connection: Connection }) {
    const { t } = useTranslation();
    const requestConfirmation = useRequestConfirmation();
    const removal = useServerAction(useAppServices().sharing.removeConnection, { showsErrorToast: true });
    const { displayName: name } = connection;

    function confirmRemoval() {
        requestConfirmation({
            title: t('sharing.people.confirmTitle', { name }),
            message: t('sharing.people.confirmMessage'),
            confirmLabel: t('sharing.people.confirm'),
            isDestructive: true,
            onConfirm: () => removal.runAction(connection)
        });
    }

    return (
        <Row style={styles.row}>
            <PersonLabel connection={connection} />
            <IconButton
                icon="user-minus"
                label={t('sharing.people.remove', { name })}
                isDisabled={removal.isPending}
                onPress={confirmRemoval}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, paddingRight: spacing.small },
    buttons: { flexDirection: 'row' }
});
