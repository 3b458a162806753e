import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RailAddButton } from '@/components/app/RailAddButton';
import { TabButton } from '@/components/app/TabButton';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useLayout } from '@/hooks/ui/useLayout';

const RAIL_WIDTH = 80;

const tabs = [
    { name: 'Calendar', icon: 'calendar' },
    { name: 'Tasks', icon: 'check-square' },
    { name: 'Log', icon: 'activity' },
    { name: 'Notes', icon: 'file-text' },
    { name: 'School', icon: 'book-open' }
] as const;

/** Bottom tabs on a phone, and a navigation rail on a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { isWide } = useLayout();
    const buttons = tabs.map(({ name, icon }) => (
        <TabButton
            key={name}
            icon={icon}
            label={t(`common.tabs.${name}`)}
            isSelected={state.routes[state.index]?.name === name}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
        />
    ));
    const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left };
    if (!isWide) {
        return (
            <View
                role="tablist"
                style={[styles.bar, safeArea, { paddingRight: insets.right }]}
            >
                {buttons}
            </View>
        );
    }
    return (
        <View style={[styles.rail, safeArea, { paddingTop: insets.top }]}>
            <ScrollView
                showsVerticalScrollIndicator={false}
                contentContainerStyle={styles.railContent}
            >
                <View style={styles.addButton}>
                    <RailAddButton />
                </View>
                <View
                    role="tablist"
                    style={styles.railTabs}
                >
                    {buttons}
                </View>
                <View style={styles.settings}>
                    <TabButton
                        icon="settings"
                        label={t('settings.title')}
                        onPress={() => navigation.navigate('Settings')}
                    />
                </View>
            </ScrollView>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    rail: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
    railContent: { flexGrow: 1, width: RAIL_WIDTH, paddingBottom: spacing.small },
    addButton: { alignSelf: 'center', marginVertical: spacing.gutter },
    railTabs: { gap: spacing.small },
    settings: { marginTop: 'auto' }
}));
