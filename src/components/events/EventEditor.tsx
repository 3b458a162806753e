import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventTimingRows } from './EventTimingRows';

import { CategoryChips } from '@/components/settings/CategoryChips';
import { RowCard } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import { useTimeZone } from '@/hooks/useClock';
import { type EventFields, eventFieldsSchema } from '@/schemas/events/eventFields';

interface EventEditorProps {
    title: string;
    initialFields: EventFields;
    onSave: (fields: EventFields, initialFields: EventFields) => Promise<boolean>;
}

export function EventEditor({ title, initialFields, onSave }: EventEditorProps) {
    const { t } = useTranslation();
    const deviceTimeZone = useTimeZone();
    const { form, submitForm } = useScreenForm({ schema: eventFieldsSchema, initialValues: initialFields, onSave });
    const { control, formState } = form;
    const fields = useWatch({ control, compute: (values) => values });

    function updateFields(changedFields: Partial<EventFields>) {
        form.setValues(changedFields, { shouldDirty: true });
        void form.trigger('endDay');
    }

    return (
        <FormScreen
            title={title}
            isSubmitting={formState.isSubmitting}
            onSubmit={submitForm}
        >
            <FormTextField
                control={control}
                name="title"
                label={t('events.fields.title')}
                variant="heading"
                autoFocus={!initialFields.title}
                returnKeyType="done"
            />
            <CategoryChips
                kind="event"
                value={fields.categoryId}
                onChange={(categoryId) => updateFields({ categoryId })}
            />
            <RowCard>
                <EventTimingRows
                    timing={fields}
                    endError={formState.errors.endDay?.message}
                    onChange={updateFields}
                />
            </RowCard>
            {!fields.allDay && fields.timeZone !== deviceTimeZone && (
                <Notice
                    icon="globe"
                    text={t('events.timeZoneNotice', { timeZone: fields.timeZone })}
                />
            )}
            <RowCard>
                <FormTextField
                    control={control}
                    name="location"
                    label={t('events.fields.location')}
                    frame="row"
                    icon="map-pin"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('notes')}
                />
                <FormTextField
                    multiline
                    control={control}
                    name="notes"
                    label={t('events.fields.notes')}
                    frame="row"
                    icon="align-left"
                    style={styles.notes}
                />
            </RowCard>
        </FormScreen>
    );
}

const styles = StyleSheet.create({ notes: { minHeight: 96 } });
