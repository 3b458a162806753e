import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/layout';
import { useLayout } from '@/hooks/ui/useLayout';
import { useTheme } from '@/hooks/ui/useTheme';
import { useAppServices } from '@/hooks/useAppServices';

import type { AddButtonProps } from './AddButton';
import { FloatingControls } from './FloatingControls';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabScreenProps {
    /** Text, or an element that replaces the heading. */
    title: ReactNode;
    /** Controls at the end of the header. */
    actions?: ReactNode;
    addButton?: AddButtonProps;
    background?: 'background' | 'surface';
    children: ReactNode;
}

/** The frame of a tab: header with the menu button, content, toast and add button. */
export function TabScreen({ title, actions, addButton, background = 'background', children }: TabScreenProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { isWide } = useLayout();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const safeArea = { paddingTop: insets.top, paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right };
    const { overlayStore } = useAppServices();
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isFocused) {
            overlayStore.setState({ addAction: addButton });
        }
    }, [addButton, isFocused, overlayStore]);

    return (
        <View style={[styles.screen, safeArea, { backgroundColor: colors[background] }]}>
            <View style={styles.header}>
                <IconButton
                    icon="menu"
                    variant="plain"
                    tone="accentText"
                    label={t('common.openMenu')}
                    onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                />
                <View style={styles.title}>
                    {typeof title === 'string' ? (
                        <Text
                            isCompact
                            role="heading"
                            variant="title"
                            numberOfLines={1}
                        >
                            {title}
                        </Text>
                    ) : (
                        title
                    )}
                </View>
                {actions}
            </View>
            <View style={styles.screen}>
                {children}
                <FloatingControls
                    addButton={addButton}
                    isAddButtonInRail={isWide}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingLeft: 6, paddingRight: 12 },
    title: { flex: 1 }
});
