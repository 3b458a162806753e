import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowCard } from '@/components/ui/Card';
import { FormNumberRow } from '@/components/ui/FormNumberRow';
import { FormDateField, FormTimeField } from '@/components/ui/FormPickerFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAppServices } from '@/hooks/useAppServices';

import { RemovableRow } from '../RemovableRow';

import type { ExamForm } from './ExamEditor';

export function PaperFields({ form: { control, getValues } }: { form: ExamForm }) {
    const { t } = useTranslation();
    const { generateId } = useAppServices().platform;
    const { fields, append, remove } = useFieldArray({ control, name: 'papers' });

    function addPaper() {
        const { date, papers } = getValues();
        append({ day: date, time: '09:00', durationMin: '90', ...papers.at(-1), id: generateId(), subject: '' });
    }

    return (
        <>
            <SectionTitle title={t('school.exams.papers')} />
            {fields.map(({ id }, index) => {
                const number = index + 1;
                return (
                    <RowCard key={id}>
                        <RemovableRow
                            removeLabel={t('school.exams.removePaper', { number })}
                            onRemove={() => remove(index)}
                        >
                            <FormTextField
                                control={control}
                                name={`papers.${index}.subject`}
                                label={t('school.exams.paperSubject', { number })}
                                frame="row"
                                icon="file-text"
                                returnKeyType="done"
                            />
                        </RemovableRow>
                        <ListRow
                            icon="clock"
                            title={t('school.exams.paperStart')}
                        >
                            <FormDateField
                                control={control}
                                name={`papers.${index}.day`}
                                label={t('school.exams.paperDay', { number })}
                            />
                            <FormTimeField
                                control={control}
                                name={`papers.${index}.time`}
                                label={t('school.exams.paperTime', { number })}
                            />
                        </ListRow>
                        <FormNumberRow
                            control={control}
                            name={`papers.${index}.durationMin`}
                            icon="watch"
                            title={t('school.exams.minutes')}
                            label={t('school.exams.paperDuration', { number })}
                            inputMode="numeric"
                        />
                    </RowCard>
                );
            })}
            <RowCard>
                <ActionRow
                    label={t('school.exams.addPaper')}
                    onPress={addPaper}
                />
            </RowCard>
        </>
    );
}
