import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useHaptics } from '@/hooks/ui/useHaptics';

const tabs = [
    { name: 'Calendar', icon: 'calendar' },
    { name: 'Tasks', icon: 'check-square' },
    { name: 'Log', icon: 'activity' },
    { name: 'Notes', icon: 'file-text' },
    { name: 'School', icon: 'book-open' }
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const haptics = useHaptics();

    function openTab(name: string) {
        haptics.playSelection();
        navigation.navigate(name);
    }

    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            {tabs.map(({ name, icon }) => {
                const isSelected = state.routes[state.index]?.name === name;
                const tone = isSelected ? 'accentText' : 'textMuted';
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => openTab(name)}
                        style={styles.tab}
                    >
                        <Icon
                            name={icon}
                            size={22}
                            tone={tone}
                        />
                        <Text
                            isCompact
                            variant="caption"
                            weight={isSelected ? 'semibold' : 'regular'}
                            tone={tone}
                        >
                            {t(`common.tabs.${name}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 4 }
}));
