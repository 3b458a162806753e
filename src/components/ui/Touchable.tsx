import { type KeyboardEvent, useState } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

// react-native-web presses only buttons with the space key, although checkboxes, radios and tabs expect it too.
const keyboardProps = Platform.select({
    web: {
        onKeyDown(event: KeyboardEvent<HTMLElement>) {
            if (event.key === ' ' && event.target === event.currentTarget && event.currentTarget.role !== 'button') {
                event.preventDefault();
                event.currentTarget.click();
            }
        }
    }
});

/** The base of every control: a button with press, hover and disabled feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
    const [isHovered, setIsHovered] = useState(false);
    return (
        <Pressable
            role="button"
            disabled={disabled}
            onHoverIn={() => setIsHovered(true)}
            onHoverOut={() => setIsHovered(false)}
            style={({ pressed }) => [
                style,
                isHovered && styles.hovered,
                pressed && styles.pressed,
                disabled && styles.disabled
            ]}
            {...keyboardProps}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    hovered: { opacity: 0.82 },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 }
});
