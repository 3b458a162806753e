import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/layout';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { listWeekdays } from '@/domain/dates/days';
import { useSetting } from '@/hooks/settings/useSetting';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import type { TimetableForm } from './TimetableEditor';

export function SchoolDayFields({ form }: { form: TimetableForm }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const weekdays = listWeekdays(useSetting('weekStart'));
    const { field, fieldState } = useController({ control: form.control, name: 'days' });

    function toggleWeekday(toggledWeekday: number) {
        const days = xor(field.value, [toggledWeekday]);
        field.onChange(weekdays.filter((weekday) => days.includes(weekday)));
    }

    return (
        <>
            <SectionTitle title={t('school.timetable.days')} />
            <View style={styles.days}>
                {weekdays.map((weekday) => {
                    const isSelected = field.value.includes(weekday);
                    return (
                        <Touchable
                            key={weekday}
                            role="checkbox"
                            aria-label={formatWeekday(weekday)}
                            aria-checked={isSelected}
                            onPress={() => toggleWeekday(weekday)}
                            style={[styles.day, isSelected && styles.selected]}
                        >
                            <Text
                                isCompact
                                numberOfLines={1}
                                variant="secondary"
                                weight={isSelected ? 'medium' : 'regular'}
                                tone={isSelected ? 'onAccent' : 'textMuted'}
                            >
                                {formatWeekday(weekday, 'short')}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            <FieldError message={fieldState.error?.message} />
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    days: { flexDirection: 'row', gap: spacing.tight },
    day: {
        flex: 1,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.segment,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent }
}));
