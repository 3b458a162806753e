import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { pickChangedFields } from '@/domain/records/pickChangedFields';
import type { EventDetails, EventDraft, EventException, LocalEvent, SeriesScope } from '@/schemas/events/event';

import { alignStartToRule } from './expandRule';
import { buildDetailsAt, findFirstOriginalStart, findOccurrenceDetails, isSeries } from './occurrences';
import { getRuleAnchor, reanchorRule } from './repeatPattern';
import { convertBoundaryToWallTime, convertWallTimeToBoundary } from './ruleParts';
import { splitSeries } from './splitSeries';

const textFields = ['title', 'location', 'notes'] as const;

/** A change made in the editor of the occurrence at `originalStart`. */
export interface OccurrenceEdit {
    originalStart: string;
    /** The result of `pickDraftChanges`. */
    changes: Partial<EventDraft>;
    scope: SeriesScope;
}

/**
 * Returns the fields that the user changed. The timing fields are included all together or not at all, and a rule
 * that only followed the start to another day does not count as changed.
 */
export function pickDraftChanges(draft: EventDraft, initialDraft: EventDraft): Partial<EventDraft> {
    const initialRule = initialDraft.repeatRule;
    const followingRule = initialRule && reanchorRule(initialRule, getRuleAnchor(initialDraft), getRuleAnchor(draft));
    const changes = pickChangedFields(
        draft.repeatRule === followingRule ? { ...draft, repeatRule: initialRule } : draft,
        initialDraft
    );
    return changes.start || changes.end ? { ...changes, ...pick(draft, 'allDay', 'start', 'end') } : changes;
}

/** Returns one occurrence as a draft, or null if `event` has no such occurrence. */
export function buildOccurrenceDraft(event: LocalEvent, originalStart: string): EventDraft | null {
    const details = findOccurrenceDetails(event, originalStart);
    return details && { ...details, ...pick(event, 'timeZone', 'categoryId', 'repeatRule', 'alerts') };
}

export function buildLocalEvent(id: string, draft: EventDraft): LocalEvent {
    return { ...draft, id, extraStarts: [], exceptions: [], externalId: null };
}

function setException(event: LocalEvent, exception: EventException): LocalEvent {
    const otherExceptions = event.exceptions.filter(({ originalStart }) => originalStart !== exception.originalStart);
    return { ...event, exceptions: [...otherExceptions, exception] };
}

/** A split can leave a part without a rule, which is a plain event and cannot hold exceptions. */
function resolveSingleEvent(event: LocalEvent): LocalEvent[] {
    const [exception] = event.exceptions;
    if (isSeries(event) || !exception) {
        return [event];
    }
    return exception.override ? [{ ...event, ...exception.override, exceptions: [] }] : [];
}

function editAllOccurrences(
    event: LocalEvent,
    { originalStart, changes }: OccurrenceEdit,
    draft: EventDraft
): LocalEvent {
    if (changes.repeatRule === null) {
        return { ...event, ...draft, extraStarts: [], exceptions: [] };
    }
    // Every start moves by as much wall time as the edited occurrence moved from its original start.
    const timing = changes.start ? draft : { ...event, ...buildDetailsAt(event, originalStart) };
    const shiftMs = convertBoundaryToWallTime(timing.start, timing) - convertBoundaryToWallTime(originalStart, event);
    const shiftWallTime = (start: string) => convertBoundaryToWallTime(start, event) + shiftMs;
    const shiftStart = (start: string) => convertWallTimeToBoundary(shiftWallTime(start), timing);
    const oldAnchor = getRuleAnchor({ ...event, start: originalStart });
    const repeatRule =
        changes.repeatRule ?? (event.repeatRule && reanchorRule(event.repeatRule, oldAnchor, getRuleAnchor(timing)));
    const shiftedStart = shiftWallTime(event.start);
    const startWallTime =
        repeatRule && repeatRule !== event.repeatRule ? alignStartToRule(repeatRule, shiftedStart) : shiftedStart;
    const { allDay, start, end } = buildDetailsAt(timing, convertWallTimeToBoundary(startWallTime, timing));

    function updateOverride({ originalStart: overriddenStart, override }: EventException): EventDetails | null {
        if (!override || overriddenStart === originalStart) {
            return override && buildDetailsAt(draft, draft.start);
        }
        // Another edited occurrence keeps the text in which it differs from the series.
        const ownFields = textFields.filter((field) => override[field] !== event[field]);
        return { ...override, ...omit(pick(changes, textFields), ownFields) };
    }

    return {
        ...event,
        ...changes,
        allDay,
        start,
        end,
        repeatRule,
        extraStarts: event.extraStarts.map(shiftStart),
        exceptions: event.exceptions.map((exception) => ({
            originalStart: shiftStart(exception.originalStart),
            override: updateOverride(exception)
        }))
    };
}

/** Returns the events that replace `event`. `newId` is used when the edit divides the series in two. */
export function editSeries(event: LocalEvent, edit: OccurrenceEdit, newId: string): LocalEvent[] {
    const { originalStart, changes, scope } = edit;
    if (!isSeries(event)) {
        return [{ ...event, ...changes }];
    }
    const details = findOccurrenceDetails(event, originalStart) ?? buildDetailsAt(event, originalStart);
    const draft = { ...pick(event, 'timeZone', 'categoryId', 'repeatRule', 'alerts'), ...details, ...changes };
    if (scope === 'this') {
        // An override cannot have its own category or alerts, so such an occurrence leaves the series.
        return 'categoryId' in changes || 'alerts' in changes
            ? [
                  setException(event, { originalStart, override: null }),
                  buildLocalEvent(newId, { ...draft, repeatRule: null })
              ]
            : [setException(event, { originalStart, override: buildDetailsAt(draft, draft.start) })];
    }
    if (scope === 'all' || originalStart <= event.start) {
        return [editAllOccurrences(event, edit, draft)];
    }
    const [earlierPart, laterPart] = splitSeries(event, originalStart, newId);
    return [earlierPart, editAllOccurrences(laterPart, edit, draft)].flatMap(resolveSingleEvent);
}

/** Returns what remains of `event`, or null if no occurrence remains. */
export function removeOccurrences(event: LocalEvent, originalStart: string, scope: SeriesScope): LocalEvent | null {
    if (!isSeries(event) || scope === 'all' || (scope === 'following' && originalStart <= event.start)) {
        return null;
    }
    const [remainder] = resolveSingleEvent(
        scope === 'this'
            ? setException(event, { originalStart, override: null })
            : splitSeries(event, originalStart, event.id)[0]
    );
    return remainder && findFirstOriginalStart(remainder) ? remainder : null;
}
