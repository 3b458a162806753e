import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
    /** Names the quantity in the buttons' accessible names. */
    label: string;
    value: number;
    /** Defaults to the number. */
    valueText?: string;
    minimum: number;
    maximum: number;
    onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, minimum, maximum, onChange }: StepperProps) {
    const { t } = useTranslation();
    return (
        <View style={styles.stepper}>
            <IconButton
                icon="minus"
                label={t('common.decrease', { label })}
                isDisabled={value <= minimum}
                onPress={() => onChange(value - 1)}
            />
            <Text
                aria-live="polite"
                weight="medium"
                style={styles.value}
            >
                {valueText ?? value}
            </Text>
            <IconButton
                icon="plus"
                label={t('common.increase', { label })}
                isDisabled={value >= maximum}
                onPress={() => onChange(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    value: { minWidth: 32, paddingHorizontal: 4, textAlign: 'center' }
});
