import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import { usePremium } from '@/hooks/premium/usePremium';
import { useTheme } from '@/hooks/ui/useTheme';

export function DesignSettingsRows() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { colors } = useTheme();
    const { colorTheme, widgetDesign } = usePremium((state) => state);
    return (
        <>
            <ListRow
                icon="palette-outline"
                iconColor={colors.accent}
                title={t('premium.theme.title')}
                value={t(`premium.theme.names.${colorTheme}`)}
                onPress={() => navigation.navigate('ColorTheme')}
            />
            <ListRow
                icon="layout"
                iconColor={palette.orange}
                title={t('widgets.title')}
                value={t(`widgets.designs.${widgetDesign}`)}
                onPress={() => navigation.navigate('WidgetDesign')}
            />
        </>
    );
}
