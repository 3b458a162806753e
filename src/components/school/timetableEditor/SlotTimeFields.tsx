import { Fragment } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowError } from '@/components/ui/RowError';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stepper } from '@/components/ui/Stepper';
import { TimeField } from '@/components/ui/TimeField';
import { changeSlotTime, resizeSlotTimes } from '@/domain/school/slotTimes';
import { MAX_PERIODS_PER_DAY, type TimeSpan } from '@/schemas/school/timetable';

import type { TimetableForm } from './TimetableEditor';

export function SlotTimeFields({ form }: { form: TimetableForm }) {
    const { t } = useTranslation();
    const slotTimes = useWatch({ control: form.control, name: 'slotTimes' });
    const { errors } = useFormState({ control: form.control });

    function setSlotTimes(newSlotTimes: TimeSpan[]) {
        form.setValue('periodsPerDay', newSlotTimes.length);
        form.setValue('slotTimes', newSlotTimes, { shouldDirty: true });
        void form.trigger('slotTimes');
    }

    return (
        <>
            <SectionTitle
                title={t('school.timetable.slots')}
                detail={t('school.timetable.slotsHint')}
            />
            <RowCard>
                <ListRow title={t('school.timetable.periodsPerDay')}>
                    <Stepper
                        label={t('school.timetable.periodsPerDay')}
                        value={slotTimes.length}
                        minimum={1}
                        maximum={MAX_PERIODS_PER_DAY}
                        onChange={(slotCount) => setSlotTimes(resizeSlotTimes(slotTimes, slotCount))}
                    />
                </ListRow>
                {slotTimes.map(({ startTime, endTime }, index) => {
                    const slot = index + 1;
                    const slotErrors = errors.slotTimes?.[index];
                    return (
                        <Fragment key={slot}>
                            <ListRow title={t('school.timetable.slot', { slot })}>
                                <TimeField
                                    label={t('school.timetable.slotStart', { slot })}
                                    value={startTime}
                                    isInvalid={slotErrors?.startTime !== undefined}
                                    onChange={(time) =>
                                        setSlotTimes(changeSlotTime(slotTimes, index, 'startTime', time))
                                    }
                                />
                                <TimeField
                                    label={t('school.timetable.slotEnd', { slot })}
                                    value={endTime}
                                    isInvalid={slotErrors?.endTime !== undefined}
                                    onChange={(time) => setSlotTimes(changeSlotTime(slotTimes, index, 'endTime', time))}
                                />
                            </ListRow>
                            <RowError message={(slotErrors?.startTime ?? slotErrors?.endTime)?.message} />
                        </Fragment>
                    );
                })}
            </RowCard>
        </>
    );
}
