import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { colorThemeNames, DEFAULT_COLOR_THEME, getColorTheme } from '@/constants/theme';

/** What Premium unlocks. The themes and widget designs open for preview. */
export function PremiumBenefits() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RowCard>
            <ListRow
                icon="eye-off"
                iconColor={palette.blue}
                title={t('premium.noAds')}
            />
            <ListRow
                icon="droplet"
                iconColor={palette.purple}
                title={t('premium.colorThemes')}
                onPress={() => navigation.navigate('ColorTheme', undefined, { pop: true })}
            >
                <View style={styles.dots}>
                    {colorThemeNames
                        .filter((name) => name !== DEFAULT_COLOR_THEME)
                        .map((name) => (
                            <ColorDot
                                key={name}
                                size={14}
                                color={getColorTheme(name).light.colors.accent}
                            />
                        ))}
                </View>
            </ListRow>
            <ListRow
                icon="layout"
                iconColor={palette.orange}
                title={t('premium.widgetDesigns')}
                onPress={() => navigation.navigate('WidgetDesign', undefined, { pop: true })}
            />
        </RowCard>
    );
}

const styles = StyleSheet.create({
    dots: { flexDirection: 'row', gap: spacing.tight }
});
