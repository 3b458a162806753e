import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function SearchButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="search"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
        />
    );
}
