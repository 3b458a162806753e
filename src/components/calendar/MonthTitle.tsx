import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { formatMonth, formatMonthName } from '@/domain/dates/dateLabels';
import { getYear, type Month } from '@/domain/dates/months';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';

import { MonthPickerSheet } from './MonthPickerSheet';

/** Approximate widths in the title font, used to choose between "September" and "Sep". */
const LETTER_WIDTH = 12;
const YEAR_AND_CARET_WIDTH = 80;

interface MonthTitleProps {
    month: Month;
    isYearOnly: boolean;
    onMonthChange: (month: Month) => void;
}

export function MonthTitle({ month, isYearOnly, onMonthChange }: MonthTitleProps) {
    const { t } = useTranslation();
    const { size, onLayout } = useMeasuredSize();
    const { compactFontScale } = useFontScale();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const longName = formatMonthName(month);
    const isNarrow =
        size !== null && size.width / compactFontScale < longName.length * LETTER_WIDTH + YEAR_AND_CARET_WIDTH;
    const monthName = isNarrow ? formatMonthName(month, 'short') : longName;
    return (
        <View onLayout={onLayout}>
            <Touchable
                aria-label={isYearOnly ? String(getYear(month)) : formatMonth(month)}
                accessibilityHint={t('calendar.chooseMonth')}
                onPress={() => setIsPickerOpen(true)}
                style={styles.button}
            >
                <Text
                    isCompact
                    variant="title"
                    numberOfLines={1}
                    style={styles.title}
                >
                    {isYearOnly ? getYear(month) : `${monthName} `}
                    <Text
                        isCompact
                        variant="title"
                        weight="regular"
                        tone="textMuted"
                    >
                        {!isYearOnly && getYear(month)}
                    </Text>
                </Text>
                <Icon
                    name="chevron-down"
                    size={18}
                    tone="text"
                />
            </Touchable>
            {isPickerOpen && (
                <MonthPickerSheet
                    month={month}
                    onSelect={onMonthChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: {
        maxWidth: '100%',
        minHeight: sizes.touchTarget,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tight
    },
    title: { flexShrink: 1 }
});
