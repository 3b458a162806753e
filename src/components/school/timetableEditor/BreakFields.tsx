import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowCard } from '@/components/ui/Card';
import { FormDateRow } from '@/components/ui/FormPickerFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { addDays, countDaysBetween, getWeekRange } from '@/domain/dates/days';

import { RemovableRow } from '../RemovableRow';

import type { TimetableForm } from './TimetableEditor';

export function BreakFields({ form: { control, getValues } }: { form: TimetableForm }) {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });

    /** Suggests the week in the middle of the term. */
    function addBreak() {
        const { termStart, termEnd } = getValues();
        const middleDay = addDays(termStart, Math.floor(countDaysBetween(termStart, termEnd) / 2));
        append({ name: '', ...getWeekRange(middleDay, 1) });
    }

    return (
        <>
            <SectionTitle title={t('school.timetable.breaks')} />
            {fields.map(({ id }, index) => (
                <RowCard key={id}>
                    <RemovableRow
                        removeLabel={t('school.timetable.removeBreak', { number: index + 1 })}
                        onRemove={() => remove(index)}
                    >
                        <FormTextField
                            control={control}
                            name={`breaks.${index}.name`}
                            label={t('school.timetable.breakName', { number: index + 1 })}
                            placeholder={t('school.timetable.breakPlaceholder')}
                            frame="row"
                            icon="sun"
                            returnKeyType="done"
                        />
                    </RemovableRow>
                    <FormDateRow
                        control={control}
                        name={`breaks.${index}.firstDay`}
                        dependentNames={[`breaks.${index}.lastDay`]}
                        label={t('school.timetable.breakStart')}
                    />
                    <FormDateRow
                        control={control}
                        name={`breaks.${index}.lastDay`}
                        label={t('school.timetable.breakEnd')}
                    />
                </RowCard>
            ))}
            <RowCard>
                <ActionRow
                    label={t('school.timetable.addBreak')}
                    onPress={addBreak}
                />
            </RowCard>
        </>
    );
}
