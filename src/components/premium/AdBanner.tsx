import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { useIsPremium } from '@/hooks/premium/usePremium';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export function AdBanner() {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    if (useIsPremium()) {
        return null;
    }
    return (
        <Touchable
            onPress={() => navigation.navigate('Premium')}
            style={styles.banner}
        >
            <IconSquare
                icon="droplet"
                color={palette.purple}
            />
            <View style={styles.texts}>
                <Text
                    isCompact
                    numberOfLines={1}
                    variant="secondary"
                    weight="medium"
                >
                    {t('premium.banner.title')}
                </Text>
                <Text
                    isCompact
                    numberOfLines={1}
                    variant="caption"
                    tone="textMuted"
                >
                    {t('premium.banner.caption')}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    banner: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: spacing.gutter,
        paddingRight: sizes.addButtonClearance,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.background
    },
    texts: { flex: 1 }
}));
