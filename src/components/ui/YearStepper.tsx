import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface YearStepperProps {
    year: number;
    maxYear?: number;
    onChange: (year: number) => void;
}

export function YearStepper({ year, maxYear = Infinity, onChange }: YearStepperProps) {
    const { t } = useTranslation();
    return (
        <View style={styles.stepper}>
            <IconButton
                icon="chevron-left"
                label={t('calendar.previousYear')}
                onPress={() => onChange(year - 1)}
            />
            <Text
                role="heading"
                aria-live="polite"
                variant="title"
            >
                {year}
            </Text>
            <IconButton
                icon="chevron-right"
                label={t('calendar.nextYear')}
                isDisabled={year >= maxYear}
                onPress={() => onChange(year + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
});
