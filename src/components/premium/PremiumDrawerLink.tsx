import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DrawerLink } from '@/components/app/DrawerRows';

export function PremiumDrawerLink() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <DrawerLink
            icon="star"
            label={t('premium.title')}
            onPress={() => navigation.navigate('Premium')}
        />
    );
}
