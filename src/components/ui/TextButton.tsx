import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/layout';
import type { ThemeColorName } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
    label: string;
    onPress: () => void;
    tone?: ThemeColorName;
    variant?: 'body' | 'secondary';
    isDisabled?: boolean;
}

export function TextButton({ label, onPress, tone = 'accentText', variant = 'body', isDisabled }: TextButtonProps) {
    return (
        <Touchable
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
        >
            <Text
                variant={variant}
                weight="medium"
                tone={tone}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center'
    }
});
