import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DesignSettingsRows } from '@/components/premium/DesignSettingsRows';
import { RowCard } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { useCategories } from '@/hooks/settings/useCategories';
import { useSetting, useUpdateSettings } from '@/hooks/settings/useSetting';
import { themePreferences } from '@/schemas/settings/settings';

const MAX_PREVIEW_DOTS = 5;

export function AppearanceSettings() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const updateSettings = useUpdateSettings();
    const theme = useSetting('theme');
    const categories = useCategories('event');
    return (
        <RowCard>
            <View style={styles.theme}>
                <SegmentedControl
                    label={t('settings.theme.label')}
                    options={themePreferences.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
                    value={theme}
                    onChange={(value) => updateSettings({ theme: value })}
                />
            </View>
            <ListRow
                icon="droplet"
                iconColor={palette.purple}
                title={t('settings.categories.title')}
                onPress={() => navigation.navigate('Categories')}
            >
                <View style={styles.dots}>
                    {categories.slice(0, MAX_PREVIEW_DOTS).map(({ id, color }) => (
                        <ColorDot
                            key={id}
                            color={color}
                        />
                    ))}
                </View>
            </ListRow>
            <DesignSettingsRows />
        </RowCard>
    );
}

const styles = StyleSheet.create({
    theme: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
    dots: { flexDirection: 'row', gap: spacing.tight }
});
