import omit from 'lodash/omit';

import { buildLocalEvent, editSeries } from '@/domain/events/recurrence/editSeries';
import { buildDetailsAt } from '@/domain/events/recurrence/occurrences';
import { splitSeries } from '@/domain/events/recurrence/splitSeries';
import type { UpdateOperation } from '@/domain/externalCalendars/ExternalEvent';
import type { LocalEvent } from '@/schemas/events/event';

import { formatGoogleFields, type GoogleEvent, readGoogleEvent } from './googleEventFormat';

const RULE_PREFIX = 'RRULE:';

/** Fields that Google assigns to each event itself. */
const assignedFields = ['etag', 'iCalUID', 'htmlLink', 'created', 'updated', 'sequence', 'locked'];

function readSeries(parent: GoogleEvent, defaultZone: string): LocalEvent {
    const details = readGoogleEvent(parent);
    const repeatRule =
        parent.recurrence?.find((line) => line.startsWith(RULE_PREFIX))?.slice(RULE_PREFIX.length) ?? null;
    const timeZone = parent.start.timeZone ?? defaultZone;
    return buildLocalEvent(parent.id, {
        ...buildDetailsAt(details, details.start),
        timeZone,
        repeatRule,
        categoryId: null,
        alerts: []
    });
}

/** Returns the recurrence lines of `parent` with another RRULE. EXDATE and RDATE lines stay. */
function replaceRule(parent: GoogleEvent, rule: string | null): string[] {
    const otherLines = parent.recurrence?.filter((line) => !line.startsWith(RULE_PREFIX)) ?? [];
    return rule ? [RULE_PREFIX + rule, ...otherLines] : otherLines;
}

function editWholeSeries(series: LocalEvent, { event: { originalStart }, changes }: UpdateOperation): LocalEvent {
    return editSeries(series, { originalStart, changes, scope: 'all' }, series.id)[0] ?? series;
}

/** The PATCH body that applies an edit of one occurrence to all of them. */
export function buildSeriesPatch(parent: GoogleEvent, operation: UpdateOperation, defaultZone: string) {
    if (!operation.changes.start) {
        return formatGoogleFields(operation.changes);
    }
    const { allDay, start, end, timeZone, repeatRule } = editWholeSeries(readSeries(parent, defaultZone), operation);
    return {
        ...formatGoogleFields({ ...operation.changes, allDay, start, end }, timeZone),
        recurrence: replaceRule(parent, repeatRule)
    };
}

/** The PATCH body that ends a series before `originalStart`. */
export function buildTruncationPatch(parent: GoogleEvent, originalStart: string, defaultZone: string) {
    const [earlierPart] = splitSeries(readSeries(parent, defaultZone), originalStart, parent.id);
    return { recurrence: replaceRule(parent, earlierPart.repeatRule) };
}

/** The new series that holds the edited occurrence and those after it, with the guests and reminders of `parent`. */
export function buildLaterSeries(parent: GoogleEvent, operation: UpdateOperation, id: string, defaultZone: string) {
    const [, laterPart] = splitSeries(readSeries(parent, defaultZone), operation.event.originalStart, id);
    const series = { ...editWholeSeries(laterPart, operation), ...operation.changes };
    return {
        ...omit(parent, assignedFields),
        ...formatGoogleFields(series, series.timeZone),
        // `series.notes` has lost the formatting of the description.
        description: operation.changes.notes ?? parent.description,
        id,
        recurrence: replaceRule(parent, series.repeatRule)
    };
}
