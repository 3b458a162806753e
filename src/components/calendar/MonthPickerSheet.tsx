import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { YearStepper } from '@/components/ui/YearStepper';
import { radii, sizes, spacing } from '@/constants/layout';
import { formatMonth, formatMonthName } from '@/domain/dates/dateLabels';
import { getMonth, getYear, listMonthsOfYear, type Month } from '@/domain/dates/months';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useToday } from '@/hooks/useClock';

interface MonthPickerSheetProps {
    month: Month;
    onSelect: (month: Month) => void;
    onClose: () => void;
}

export function MonthPickerSheet({ month: selectedMonth, onSelect, onClose }: MonthPickerSheetProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const currentMonth = getMonth(useToday());
    const [year, setYear] = useState(getYear(selectedMonth));

    function selectMonth(month: Month) {
        onClose();
        onSelect(month);
    }

    return (
        <Sheet
            title={t('calendar.chooseMonth')}
            header={
                <YearStepper
                    year={year}
                    onChange={setYear}
                />
            }
            onClose={onClose}
        >
            <View style={styles.months}>
                {listMonthsOfYear(year).map((month) => {
                    const isSelected = month === selectedMonth;
                    const unselectedTone = month === currentMonth ? 'danger' : 'text';
                    return (
                        <Touchable
                            key={month}
                            aria-label={formatMonth(month)}
                            onPress={() => selectMonth(month)}
                            style={[styles.month, isSelected && styles.selected]}
                        >
                            <Text
                                weight="medium"
                                tone={isSelected ? 'onAccent' : unselectedTone}
                            >
                                {formatMonthName(month, 'short')}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </Sheet>
    );
}

const useStyles = createThemedStyles((colors) => ({
    months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
    month: {
        flexGrow: 1,
        flexBasis: '30%',
        minHeight: sizes.row,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.segment,
        backgroundColor: colors.surfaceMuted
    },
    selected: { backgroundColor: colors.accent }
}));
