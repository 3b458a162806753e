import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';

export function UnlockFooter() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ScreenFooter>
            <Button
                icon="unlock"
                label={t('premium.unlock')}
                onPress={() => navigation.navigate('Premium', undefined, { pop: true })}
            />
        </ScreenFooter>
    );
}
