import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryChips } from '@/components/settings/CategoryChips';
import { PeerPickerRow } from '@/components/sharing/PeerPickerRow';
import { RowCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SelectRow } from '@/components/ui/SelectRow';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import { type EventFormOptions, useEventForm } from '@/hooks/events/useEventForm';
import { useTargetCalendars } from '@/hooks/externalCalendars/useExternalCalendars';
import { useTimeZone } from '@/hooks/useClock';

import { AlertRow } from './AlertRow';
import { EventTimingRows } from './EventTimingRows';
import { RepeatRow } from './RepeatRow';

interface EventEditorProps extends EventFormOptions {
    title: string;
    canEditRepeat?: boolean;
    canEditTiming?: boolean;
    canChangeCalendar?: boolean;
}

export function EventEditor({
    title,
    canEditRepeat = true,
    canEditTiming = true,
    canChangeCalendar = true,
    ...formOptions
}: EventEditorProps) {
    const { t } = useTranslation();
    const deviceTimeZone = useTimeZone();
    const { options: calendarOptions } = useTargetCalendars();
    const { form, values, updateValues, submitForm, scopeSheet } = useEventForm(formOptions);
    const { control, formState } = form;
    const isLocal = values.calendarId === LOCAL_CALENDAR_ID;
    const calendarRow = { icon: 'calendar', title: t('externalCalendars.calendar') } as const;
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
                autoFocus={!formOptions.initialDraft.title}
                returnKeyType="done"
            />
            <CategoryChips
                kind="event"
                value={values.categoryId}
                onChange={(categoryId) => updateValues({ categoryId })}
            />
            {canEditTiming ? (
                <RowCard>
                    <EventTimingRows
                        timing={values}
                        endError={formState.errors.endDay?.message}
                        onChange={updateValues}
                    />
                    {canEditRepeat && (
                        <RepeatRow
                            rule={values.repeatRule}
                            anchor={values}
                            onChange={(repeatRule) => updateValues({ repeatRule })}
                        />
                    )}
                </RowCard>
            ) : (
                <Notice
                    icon="clock"
                    text={t('externalCalendars.fixedTiming')}
                />
            )}
            <FieldError message={formState.errors.repeatRule?.message} />
            {!values.allDay && values.timeZone !== deviceTimeZone && (
                <Notice
                    icon="globe"
                    text={t('events.timeZoneNotice', { timeZone: values.timeZone })}
                />
            )}
            <RowCard>
                {canChangeCalendar && calendarOptions.length > 1 ? (
                    <SelectRow
                        {...calendarRow}
                        options={calendarOptions}
                        value={values.calendarId}
                        onChange={(calendarId) => updateValues({ calendarId })}
                    />
                ) : (
                    <ListRow
                        {...calendarRow}
                        value={calendarOptions.find(({ value }) => value === values.calendarId)?.label}
                    />
                )}
                {isLocal && (
                    <AlertRow
                        alerts={values.alerts}
                        allDay={values.allDay}
                        onChange={(alerts) => updateValues({ alerts })}
                    />
                )}
                {isLocal && formOptions.initialPeerIds && (
                    <PeerPickerRow
                        itemType="event"
                        peerIds={values.peerIds}
                        onChange={(peerIds) => updateValues({ peerIds })}
                    />
                )}
            </RowCard>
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
            {scopeSheet}
        </FormScreen>
    );
}

const styles = StyleSheet.create({ notes: { minHeight: 96 } });
