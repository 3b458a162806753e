import { createContext, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import {
    Platform,
    TextInput as NativeTextInput,
    type TextInputProps as NativeTextInputProps,
    StyleSheet
} from 'react-native';

import { type TextVariant, textVariants } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/useTheme';

import { SheetTextInput } from './SheetTextInput';

export const IsInsideSheetContext = createContext(false);

export interface TextInputProps extends NativeTextInputProps {
    /** The accessible name, and the default placeholder. */
    label: string;
    variant?: TextVariant;
    ref?: Ref<NativeTextInput | null>;
}

/** A borderless input in the app's font. A multiline one grows with its text. */
export function TextInput({ label, variant = 'body', style, ref, ...props }: TextInputProps) {
    const { colors, mode } = useTheme();
    const inputRef = useRef<NativeTextInput | null>(null);
    useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(ref, () => inputRef.current);

    const Input = useContext(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;
    // iOS misaligns a single-line input that has a line height.
    const { lineHeight, ...font } = textVariants[variant];
    return (
        <Input
            ref={(input: NativeTextInput | null | undefined) => {
                inputRef.current = input ?? null;
            }}
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accentText}
            keyboardAppearance={mode}
            // react-native-web reads this older prop instead of `submitBehavior`.
            blurOnSubmit={props.submitBehavior && props.submitBehavior === 'blurAndSubmit'}
            style={[
                styles.input,
                font,
                { color: colors.text },
                props.multiline && [styles.multiline, { lineHeight }],
                style
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
    multiline: { verticalAlign: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) }
});
