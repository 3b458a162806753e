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
    const { t } = useTranslation(undefined, { keyPrefix: 'backup.erase' });
    const { eraseDevice } = useAppServices().sync.account;
    const { account } = useSession();
    const unsyncedCount = useUnsyncedCount();
    const requestConfirmation = useRequestConfirmation();
    const showToast = useShowToast();
    const erasure = useServerAction(() => eraseDevice().then(() => showToast({ text: t('done') })), {
        showsErrorToast: true
    });

    function confirmErasure() {
        const unsyncedWarning = unsyncedCount > 0 && t('unsynced', { count: unsyncedCount });
        requestConfirmation({
            title: t('title'),
            message: account ? compact([unsyncedWarning, t('signedIn')]).join(' ') : t('signedOut'),
            confirmLabel: t('confirm'),
            isDestructive: true,
            onConfirm: erasure.runAction
        });
    }

    return (
        <ListRow
            icon="smartphone"
            iconColor={palette.red}
            tone="danger"
            title={t('label')}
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
