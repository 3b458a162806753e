import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DrawerLink } from '@/components/app/DrawerRows';

export function RemindersDrawerLink() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <DrawerLink
            icon="bell"
            label={t('reminders.title')}
            onPress={() => navigation.navigate('Reminders')}
        />
    );
}
