import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function ReportButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="share"
            label={t('log.report.title')}
            onPress={() => navigation.navigate('HealthReport')}
        />
    );
}
