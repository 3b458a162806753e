import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { FormTimeField } from '@/components/ui/FormPickerFields';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowError } from '@/components/ui/RowError';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectRow } from '@/components/ui/SelectRow';
import { Stepper } from '@/components/ui/Stepper';
import { formatWeekday } from '@/domain/dates/dateLabels';
import { resolveSlotSpan } from '@/domain/school/periods';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { joinDetails } from '@/lib/joinDetails';
import { weekPatterns } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import type { PeriodForm } from './PeriodEditor';

const spanFieldNames = ['slot', 'slotCount', 'startTime', 'endTime'] as const;

export function PeriodScheduleFields({ form, timetable }: { form: PeriodForm; timetable: Timetable }) {
    const { t } = useTranslation();
    const formatClockTime = useTimeFormatter();
    const { control } = form;
    // An overlap is reported on `slot`, and any of these fields can resolve it.
    const { field: weekdayField } = useController({ control, name: 'weekday', rules: { deps: 'slot' } });
    const { field: patternField } = useController({ control, name: 'weekPattern', rules: { deps: 'slot' } });
    const [slot, slotCount] = useWatch({ control, name: ['slot', 'slotCount'] });
    const { errors } = useFormState({ control });

    function setSlotSpan(newSlot: number, newSlotCount: number) {
        const span = resolveSlotSpan(timetable, { slot: newSlot, slotCount: newSlotCount });
        if (span) {
            spanFieldNames.forEach((name) => form.setValue(name, span[name], { shouldDirty: true }));
            void form.trigger(spanFieldNames);
        }
    }

    return (
        <>
            {errors.slot?.message && (
                <Notice
                    isError
                    text={errors.slot.message}
                />
            )}
            <RowCard>
                <SelectRow
                    icon="calendar"
                    title={t('school.period.weekday')}
                    options={timetable.days.map((value) => ({ value, label: formatWeekday(value) }))}
                    value={weekdayField.value}
                    onChange={weekdayField.onChange}
                />
                <SelectRow
                    icon="hash"
                    title={t('school.period.slot')}
                    options={timetable.slotTimes.map(({ startTime }, index) => ({
                        value: index + 1,
                        label: joinDetails(String(index + 1), formatClockTime(startTime))
                    }))}
                    value={slot}
                    onChange={(newSlot) => setSlotSpan(newSlot, slotCount)}
                />
                <ListRow
                    icon="maximize-2"
                    title={t('school.period.length')}
                >
                    <Stepper
                        label={t('school.period.length')}
                        value={slotCount}
                        valueText={t('school.period.slotCount', { count: slotCount })}
                        minimum={1}
                        maximum={timetable.periodsPerDay - slot + 1}
                        onChange={(newSlotCount) => setSlotSpan(slot, newSlotCount)}
                    />
                </ListRow>
                <ListRow
                    icon="clock"
                    title={t('school.period.time')}
                >
                    <FormTimeField
                        control={control}
                        name="startTime"
                        dependentNames={['endTime', 'slot']}
                        label={t('school.period.startTime')}
                    />
                    <FormTimeField
                        control={control}
                        name="endTime"
                        dependentNames={['slot']}
                        label={t('school.period.endTime')}
                    />
                </ListRow>
                <RowError message={errors.endTime?.message} />
            </RowCard>
            {timetable.hasAlternatingWeeks && (
                <SegmentedControl
                    label={t('school.period.weekPattern')}
                    options={weekPatterns.map((value) => ({ value, label: t(`school.period.weekPatterns.${value}`) }))}
                    value={patternField.value}
                    onChange={patternField.onChange}
                />
            )}
        </>
    );
}
