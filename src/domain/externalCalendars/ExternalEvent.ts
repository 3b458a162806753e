import type { EventDetails, EventDraft, SeriesScope } from '@/schemas/events/event';

export const sourceNames = ['google', 'deviceCloud'] as const;

export type SourceName = (typeof sourceNames)[number];

/** A calendar as its source describes it. */
export interface SourceCalendar {
    externalId: string;
    title: string;
    accountName: string;
    color: string;
    isWritable: boolean;
}

/** One occurrence in a device or Google calendar. The source expands series, so their rules are never read. */
export interface ExternalEvent extends EventDetails {
    /** The occurrences of a device series share one id, which is also their `seriesId`. */
    externalId: string;
    seriesId: string | null;
    originalStart: string;
    etag: string | null;
    isLocked: boolean;
}

export type ExternalDraft = EventDetails & Pick<EventDraft, 'timeZone' | 'repeatRule'>;

export interface CreateOperation {
    kind: 'create';
    draft: ExternalDraft;
    /** The copy in another calendar, which is deleted once this one exists. */
    movedFrom: { calendarId: string; event: ExternalEvent } | null;
}

export interface UpdateOperation {
    kind: 'update';
    event: ExternalEvent;
    /** Only the fields that the user changed; `allDay`, `start` and `end` come together. */
    changes: Partial<EventDetails>;
    scope: SeriesScope;
}

export interface DeleteOperation {
    kind: 'delete';
    event: ExternalEvent;
    scope: SeriesScope;
}

export type ExternalOperation = CreateOperation | UpdateOperation | DeleteOperation;

export function getCalendarId(source: SourceName, externalId: string): string {
    return `${source}:${externalId}`;
}

export function getSourceName(calendarId: string): SourceName {
    return calendarId.startsWith('google:') ? 'google' : 'deviceCloud';
}

/** The id under which a whole series, or a single event, has its category. */
export function getEventKey(event: ExternalEvent): string {
    return event.seriesId ?? event.externalId;
}
