import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
    /** `box` stands alone; `row` belongs in a `RowCard`. */
    frame?: 'box' | 'row';
    icon?: IconName;
    errorMessage?: string;
    /** Drawn inside the frame, beneath the text. */
    underlay?: ReactNode;
    containerStyle?: StyleProp<ViewStyle>;
}

/** An input with its frame, focus state and error. */
export function TextField({
    frame = 'box',
    icon,
    errorMessage,
    underlay,
    containerStyle,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const styles = useStyles();
    const { fontScale } = useFontScale();
    const [isFocused, setIsFocused] = useState(false);
    const boxStyle = [styles.box, isFocused && styles.focused, errorMessage ? styles.invalid : null];
    return (
        <View style={[frame === 'row' && styles.row, containerStyle]}>
            <View style={[styles.line, frame === 'box' && boxStyle]}>
                {underlay}
                {icon && (
                    <View style={[styles.icon, { height: textVariants.body.lineHeight * fontScale }]}>
                        <Icon
                            name={icon}
                            size={18}
                            tone={isFocused ? 'accentText' : 'textMuted'}
                        />
                    </View>
                )}
                <TextInput
                    {...inputProps}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, style]}
                />
            </View>
            <FieldError message={errorMessage} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    line: { flexDirection: 'row', gap: 12 },
    row: { paddingHorizontal: spacing.card, borderTopWidth: 1, borderTopColor: colors.border },
    box: {
        paddingHorizontal: spacing.card,
        borderWidth: 1,
        borderRadius: radii.field,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
    icon: { marginTop: spacing.card, justifyContent: 'center' },
    input: { flex: 1, minHeight: sizes.row, paddingVertical: spacing.card }
}));
