import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { sizes, spacing } from '@/constants/layout';
import { formatDuration } from '@/domain/dates/dateLabels';
import { calculateSleepSpan } from '@/domain/log/rules/sleepRule';
import type { LogFormControl } from '@/hooks/log/useLogEntryForm';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';

import type { LogFieldsProps } from './LogFieldsProps';
import { ValueBox, ValueBoxRow } from './ValueBox';

function SleepTimeField({
    control,
    name,
    label
}: {
    control: LogFormControl;
    name: 'bedTime' | 'time';
    label: string;
}) {
    const formatClockTime = useTimeFormatter();
    const { field, formState } = useController({ control, name, rules: { deps: 'durationMin' } });
    return (
        <View style={styles.field}>
            <TimeField
                label={label}
                value={field.value}
                onChange={field.onChange}
            >
                <ValueBox
                    label={label}
                    isInvalid={formState.errors.durationMin !== undefined}
                >
                    <Text
                        isCompact
                        numberOfLines={1}
                        variant="display"
                        style={styles.time}
                    >
                        {formatClockTime(field.value)}
                    </Text>
                </ValueBox>
            </TimeField>
        </View>
    );
}

export function SleepFields({ control }: LogFieldsProps) {
    const { t } = useTranslation();
    const [day, time, bedTime, timeZone] = useWatch({ control, name: ['day', 'time', 'bedTime', 'timeZone'] });
    const { durationMin } = calculateSleepSpan({ day, time, bedTime, timeZone });
    return (
        <>
            <ValueBoxRow control={control}>
                <SleepTimeField
                    control={control}
                    name="bedTime"
                    label={t('log.form.bedTime')}
                />
                <SleepTimeField
                    control={control}
                    name="time"
                    label={t('log.form.wakeTime')}
                />
            </ValueBoxRow>
            <View style={styles.duration}>
                <Text tone="textMuted">{t('log.form.duration')}</Text>
                <Text
                    aria-live="polite"
                    variant="heading"
                >
                    {formatDuration(Math.max(0, durationMin))}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    time: { fontSize: 26, lineHeight: sizes.touchTarget },
    duration: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.tight
    }
});
