import { type ChangeEvent, type CSSProperties, useState } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useTheme } from '@/hooks/ui/useTheme';

import type { PickerButtonProps } from './PickerButtonProps';

const dateLimits = { min: '1900-01-01', max: '2999-12-31' };

/** Lays a transparent date or time input over `children`, so that the browser supplies the picker and the typing. */
export function PickerButton({ mode, label, value, onChange, children }: PickerButtonProps) {
    const styles = useStyles();
    const theme = useTheme();
    const field = mode === 'date' ? 'day' : 'time';
    const [isFocused, setIsFocused] = useState(false);
    // Typing passes through incomplete values, such as the year 0002, which must stay in the input.
    const [incompleteText, setIncompleteText] = useState<string | null>(null);

    function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
        setIncompleteText(target.validity.valid ? null : target.value);
        if (target.validity.valid) {
            onChange({ ...value, [field]: target.value });
        }
    }

    function handleBlur() {
        setIsFocused(false);
        setIncompleteText(null);
    }

    return (
        <View style={[styles.target, isFocused && styles.focused]}>
            {children}
            <input
                required
                type={mode}
                aria-label={label}
                {...(mode === 'date' && dateLimits)}
                value={incompleteText ?? value[field]}
                onChange={handleChange}
                onClick={({ currentTarget }) => currentTarget.showPicker()}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={{ ...inputStyle, colorScheme: theme.mode }}
            />
        </View>
    );
}

const inputStyle: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    padding: 0,
    border: 0,
    opacity: 0,
    cursor: 'pointer'
};

const useStyles = createThemedStyles((colors) => ({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.segment },
    focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent }
}));
