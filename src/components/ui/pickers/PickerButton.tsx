import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { sizes } from '@/constants/layout';
import { decodeWallTime, encodeWallTime } from '@/domain/dates/timeZones';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

import type { PickerButtonProps } from './PickerButtonProps';

/** From Monday; the picker numbers Sunday as 0. */
const androidWeekdays = [1, 2, 3, 4, 5, 6, 0] as const;

/** Opens the system's date or time picker: a dialog on Android, a sheet on iOS. */
export function PickerButton({ mode, label, valueText, value, onChange, children }: PickerButtonProps) {
    const { t } = useTranslation();
    const theme = useTheme();
    const is24Hour = useSetting('clockFormat') === '24h';
    const weekStart = useSetting('weekStart');
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    // The picker runs in UTC on a wall time, so the result does not depend on the zone that Hermes has cached.
    const pickerProps = {
        mode,
        timeZoneName: 'UTC',
        value: new Date(encodeWallTime(value.day, value.time)),
        onValueChange: (_event: unknown, date: Date) => onChange(decodeWallTime(date.getTime()))
    };
    // The iOS time wheel takes its clock format from the locale.
    const timeLocale = is24Hour ? 'en-GB' : 'en-US';

    function openPicker() {
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open({ ...pickerProps, is24Hour, firstDayOfWeek: androidWeekdays[weekStart - 1] });
        } else {
            setIsSheetOpen(true);
        }
    }

    return (
        <>
            <Touchable
                aria-label={label}
                aria-valuetext={valueText}
                onPress={openPicker}
                style={styles.target}
            >
                {children}
            </Touchable>
            {isSheetOpen && (
                <Sheet
                    title={label}
                    onClose={() => setIsSheetOpen(false)}
                >
                    <DateTimePicker
                        {...pickerProps}
                        display={mode === 'date' ? 'inline' : 'spinner'}
                        locale={mode === 'time' ? timeLocale : undefined}
                        themeVariant={theme.mode}
                        accentColor={theme.colors.accentText}
                        style={styles.picker}
                    />
                    <Button
                        label={t('common.done')}
                        onPress={() => setIsSheetOpen(false)}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    picker: { alignSelf: 'center' }
});
