import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { useSession } from '@/hooks/sync/useSession';

import { SyncStatusRows } from './SyncStatusRows';

export function SyncStatusCard() {
    const navigation = useNavigation();
    const { status } = useSession();
    const openDetails = () => navigation.navigate(status === 'active' ? 'Account' : 'SignIn');
    return (
        <RowCard>
            <SyncStatusRows onPress={status === 'unavailable' ? undefined : openDetails} />
        </RowCard>
    );
}
