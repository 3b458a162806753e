import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useSession } from '@/hooks/sync/useSession';
import { useUnsyncedCount } from '@/hooks/sync/useSyncSummary';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';

export function EraseRow() {
    const { t } = useTranslation();
    const { eraseDevice } = useAppServices().sync.account;
    const { account } = useSession();
    const unsyncedCount = useUnsyncedCount();
    const requestConfirmation = useRequestConfirmation();
    const showToast = useShowToast();
    const erasure = useServerAction(() => eraseDevice().then(() => showToast({ text: t('backup.erase.done') })), {
        showsErrorToast: true
    });

    function confirmErasure() {
        const unsyncedWarning = unsyncedCount > 0 && t('backup.erase.unsynced', { count: unsyncedCount });
        requestConfirmation({
            title: t('backup.erase.title'),
            message: account
                ? compact([unsyncedWarning, t('backup.erase.signedIn')]).join(' ')
                : t('backup.erase.signedOut'),
            confirmLabel: t('backup.erase.confirm'),
            isDestructive: true,
            onConfirm: erasure.runAction
        });
    }

    return (
        <ListRow
            icon="smartphone"
            iconColor={palette.red}
            tone="danger"
            title={t('backup.erase.label')}
            hasChevron={false}
            onPress={erasure.isPending ? undefined : confirmErasure}
        >
            {erasure.isPending && (
                <ActivityIndicator
                    aria-hidden
                    color={palette.red}
                />
            )}
        </ListRow>
    );
}
