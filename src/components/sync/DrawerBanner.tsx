import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '@/components/app/AppMark';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const PADDING = 20;

export function DrawerBanner() {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.banner, { paddingTop: insets.top + PADDING, paddingLeft: insets.left + PADDING }]}>
            <AppMark size={44} />
            <Text
                variant="heading"
                tone="onFill"
            >
                {t('common.appName')}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: PADDING,
        backgroundColor: colors.drawerHeaderBackground
    }
}));
