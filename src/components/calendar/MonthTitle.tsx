import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthPickerSheet } from './MonthPickerSheet';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { formatMonth, formatMonthName } from '@/domain/dates/dateLabels';
import { getYear, type Month } from '@/domain/dates/months';
import { useMeasuredSize } from '@/hooks/ui/useMeasuredSize';

/** Approximate widths in the title font, used to choose between "September" and "Sep". */
const LETTER_WIDTH = 12;
const YEAR_AND_CARET_WIDTH = 80;

export function MonthTitle({ month, onMonthChange }: { month: Month; onMonthChange: (month: Month) => void }) {
    const { t } = useTranslation();
    const { size, onLayout } = useMeasuredSize();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const longName = formatMonthName(month);
    const isNarrow = size !== null && size.width < longName.length * LETTER_WIDTH + YEAR_AND_CARET_WIDTH;
    return (
        <View onLayout={onLayout}>
            <Touchable
                aria-label={formatMonth(month)}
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
                    {isNarrow ? formatMonthName(month, 'short') : longName}{' '}
                    <Text
                        isCompact
                        variant="title"
                        weight="regular"
                        tone="textMuted"
                    >
                        {getYear(month)}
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
