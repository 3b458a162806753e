import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { RemovableRow } from '../RemovableRow';

import type { ExamForm } from './ExamEditor';

export function ExamItemFields({ form: { control, getValues } }: { form: ExamForm }) {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control, name: 'items' });
    const addItem = () => append({ text: '', packed: false });

    /** Return on the last item starts the next one, unless it is blank. */
    function continueList(index: number) {
        if (index === fields.length - 1 && getValues(`items.${index}.text`)) {
            addItem();
        }
    }

    return (
        <>
            <SectionTitle title={t('school.exams.items')} />
            <RowCard>
                {fields.map(({ id }, index) => (
                    <RemovableRow
                        key={id}
                        removeLabel={t('school.exams.removeItem', { number: index + 1 })}
                        onRemove={() => remove(index)}
                    >
                        <FormTextField
                            control={control}
                            name={`items.${index}.text`}
                            label={t('school.exams.item', { number: index + 1 })}
                            frame="row"
                            icon="circle"
                            returnKeyType="next"
                            onSubmitEditing={() => continueList(index)}
                        />
                    </RemovableRow>
                ))}
                <ActionRow
                    label={t('school.exams.addItem')}
                    onPress={addItem}
                />
            </RowCard>
        </>
    );
}
