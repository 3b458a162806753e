import xor from 'lodash/xor';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldChanges, convertDraftToFields, convertFieldsToDraft } from '@/domain/events/eventFields';
import { pickDraftChanges } from '@/domain/events/recurrence/editSeries';
import { useScreenForm } from '@/hooks/ui/useScreenForm';
import { useAppServices } from '@/hooks/useAppServices';
import type { EventDraft, SeriesScope } from '@/schemas/events/event';
import { eventEditorSchema, type EventEditorValues } from '@/schemas/events/eventFields';
import type { EventSubmission } from '@/services/externalCalendars/externalEventWrites';

import { useScopePrompt } from './useScopePrompt';

export interface EventFormOptions {
    initialDraft: EventDraft;
    initialCalendarId: string;
    /** Absent for an event that cannot be shared. */
    initialPeerIds?: string[];
    /** For a series, the scopes to offer for these changes. */
    listScopes?: (changes: Partial<EventDraft>) => readonly SeriesScope[];
    onSave: (submission: EventSubmission) => Promise<boolean>;
}

export function useEventForm({
    initialDraft,
    initialCalendarId,
    initialPeerIds = [],
    listScopes,
    onSave
}: EventFormOptions) {
    const { t } = useTranslation();
    const { supportsRule } = useAppServices().externalCalendars;
    const { requestScope, scopeSheet } = useScopePrompt(t('events.scopes.editTitle'));
    const [initialFields] = useState(() => convertDraftToFields(initialDraft));

    const { form, submitForm } = useScreenForm({
        schema: eventEditorSchema.refine(({ calendarId, repeatRule }) => supportsRule(calendarId, repeatRule), {
            path: ['repeatRule'],
            error: t('externalCalendars.unsupportedRule')
        }),
        initialValues: { ...initialFields, calendarId: initialCalendarId, peerIds: initialPeerIds },
        async onSave({ calendarId, peerIds, ...fields }, initialValues) {
            const draft = convertFieldsToDraft(fields);
            const changes = pickDraftChanges(draft, convertFieldsToDraft(initialFields));
            const scopes =
                Object.keys(changes).length > 0 && calendarId === initialCalendarId ? listScopes?.(changes) : undefined;
            const scope = await requestScope(scopes ?? []);
            const changedPeerIds = xor(peerIds, initialValues.peerIds).length > 0 ? peerIds : undefined;
            return scope !== null && onSave({ draft, changes, calendarId, scope, peerIds: changedPeerIds });
        }
    });
    const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });

    function updateValues(changes: Partial<EventEditorValues>) {
        form.setValues(applyFieldChanges(form.getValues(), changes), { shouldDirty: true });
        void form.trigger(['endDay', 'repeatRule']);
    }

    return { form, values, updateValues, submitForm, scopeSheet };
}
