import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { SIGN_IN_CODE_LENGTH } from '@protocol/account';

interface CodeFieldProps {
    code: string;
    isInvalid: boolean;
    onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input, so that paste and the system's code autofill work. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;

    function changeText(text: string) {
        const digits = text.replace(/\D/g, '');
        const addedDigits = digits.startsWith(code) ? digits.slice(code.length) : '';
        // Pasting a whole code, or typing after a refused one, replaces the earlier digits.
        const startsOver = addedDigits.length === SIGN_IN_CODE_LENGTH || (isInvalid && addedDigits !== '');
        onChange((startsOver ? addedDigits : digits).slice(0, SIGN_IN_CODE_LENGTH));
    }

    return (
        <View>
            <View
                aria-hidden
                style={styles.boxes}
            >
                {range(SIGN_IN_CODE_LENGTH).map((index) => (
                    <View
                        key={index}
                        style={[
                            styles.box,
                            index === SIGN_IN_CODE_LENGTH / 2 && styles.secondHalf,
                            index === activeIndex && styles.active,
                            isInvalid && styles.invalid
                        ]}
                    >
                        <Text
                            isCompact
                            variant="title"
                        >
                            {code.charAt(index)}
                        </Text>
                    </View>
                ))}
            </View>
            <TextInput
                autoFocus
                caretHidden
                label={t('sync.signIn.code.label')}
                placeholder=""
                inputMode="numeric"
                autoComplete="one-time-code"
                value={code}
                onChangeText={changeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    boxes: { flexDirection: 'row', gap: 5 },
    box: {
        flex: 1,
        height: sizes.header,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.iconSquare,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface
    },
    secondHalf: { marginLeft: spacing.small },
    active: { borderWidth: 2, borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' }
}));
