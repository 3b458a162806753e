import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DrawerLink } from '@/components/app/DrawerRows';
import { useConnections } from '@/hooks/sharing/useConnections';

export function ConnectionsDrawerLink() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const requests = useConnections()?.filter(
        ({ status, inviteDirection }) => status === 'pending' && inviteDirection === 'received'
    );
    return (
        <DrawerLink
            icon="users"
            label={requests?.length ? t('sharing.titleWithRequests', { count: requests.length }) : t('sharing.title')}
            onPress={() => navigation.navigate('Connections')}
        />
    );
}
