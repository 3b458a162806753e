import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variantTones = {
    primary: { background: 'accent', foreground: 'onAccent' },
    secondary: { background: 'surfaceMuted', foreground: 'text' },
    danger: { background: 'dangerSoft', foreground: 'danger' }
} as const;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof variantTones;
    icon?: IconName;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses, for work that takes noticeable time. */
    isBusy?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isBusy, style }: ButtonProps) {
    const { colors } = useTheme();
    const { background, foreground } = variantTones[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.button, { backgroundColor: colors[background] }, style]}
        >
            {isBusy && (
                <ActivityIndicator
                    aria-hidden
                    color={colors[foreground]}
                />
            )}
            {icon && !isBusy && (
                <Icon
                    name={icon}
                    size={18}
                    tone={foreground}
                />
            )}
            <Text
                variant="heading"
                tone={foreground}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.small,
        borderRadius: radii.field
    },
    label: { flexShrink: 1, fontSize: 16, textAlign: 'center' }
});
