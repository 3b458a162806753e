import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';

import type { AddButtonProps } from './AddButton';
import { FloatingControls } from './FloatingControls';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StackScreenProps {
    title?: string;
    /** `close` is for editors and other screens that rise from the bottom. */
    leaveControl?: 'back' | 'close';
    /** Controls at the end of the header. */
    actions?: ReactNode;
    addButton?: AddButtonProps;
    background?: 'background' | 'surface';
    /** Sits below the content and the toast. */
    footer?: ReactNode;
    children?: ReactNode;
}

/** The frame of a screen above the tabs: header with a back or close button, content and toast. */
export function StackScreen({
    title,
    leaveControl = 'back',
    actions,
    addButton,
    background = 'background',
    footer,
    children
}: StackScreenProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <View style={[styles.screen, safeArea, { backgroundColor: colors[background] }]}>
            <View style={styles.header}>
                <View style={styles.side}>
                    <IconButton
                        icon={leaveControl === 'back' ? 'arrow-left' : 'x'}
                        label={t(`common.${leaveControl}`)}
                        onPress={() => navigation.goBack()}
                    />
                </View>
                {title ? (
                    <Text
                        isCompact
                        role="heading"
                        variant="heading"
                        numberOfLines={1}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                ) : null}
                <View style={[styles.side, styles.actions]}>{actions}</View>
            </View>
            <View style={styles.screen}>
                {children}
                <FloatingControls
                    addButton={addButton}
                    bottomInset={footer ? 0 : insets.bottom}
                />
            </View>
            {footer}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: {
        minHeight: sizes.header,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tight,
        paddingHorizontal: 12
    },
    side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
    actions: { justifyContent: 'flex-end' },
    title: { flexShrink: 1 }
});
