import type {
    CreateOperation,
    DeleteOperation,
    ExternalEvent,
    SourceCalendar,
    UpdateOperation
} from '@/domain/externalCalendars/ExternalEvent';
import type { SeriesScope } from '@/schemas/events/event';

/** What a source can do to a series. The editor offers only this. */
export interface SeriesCapabilities {
    editScopes: readonly SeriesScope[];
    deleteScopes: readonly SeriesScope[];
    canEditTiming: boolean;
    supportsRule: (rule: string) => boolean;
}

/** Epoch milliseconds; `toMs` is exclusive. */
export interface EpochRange {
    fromMs: number;
    toMs: number;
}

export interface EventListing {
    events: ExternalEvent[];
    /** For `listChanges`. */
    syncToken: string | null;
}

export interface WriteContext {
    /** The calendar's `externalId`. */
    calendarId: string;
    /** 32 hexadecimal digits, the same on every attempt. */
    requestId: string;
    /** True when an earlier attempt may have been applied. */
    isRetry: boolean;
}

/** A failure that a retry cannot fix. Any other error from a source is retried with backoff. */
export class CalendarSourceError extends Error {
    constructor(
        readonly kind: 'unauthorized' | 'rejected' | 'missing',
        message: string,
        options?: ErrorOptions
    ) {
        super(message, options);
    }
}

/** The device's calendars or a Google account. A listing is complete, or it throws. Writes are idempotent. */
export interface CalendarSource {
    capabilities: SeriesCapabilities;
    listCalendars: () => Promise<SourceCalendar[]>;
    /** Returns every occurrence that overlaps `range`. */
    listEvents: (calendarId: string, range: EpochRange) => Promise<EventListing>;
    /** Returns null when `syncToken` has expired. A source that does not track changes omits this. */
    listChanges?: (calendarId: string, syncToken: string) => Promise<(EventListing & { changedIds: string[] }) | null>;
    /** Returns the id of the new event or series. */
    createEvent: (operation: CreateOperation, context: WriteContext) => Promise<string>;
    updateEvent: (operation: UpdateOperation, context: WriteContext) => Promise<void>;
    deleteEvent: (operation: DeleteOperation, context: WriteContext) => Promise<void>;
}

export interface DeviceCalendarSource extends CalendarSource {
    /** Shows the system's prompt if it has not been answered. Without access, every call throws `unauthorized`. */
    requestPermission: () => Promise<void>;
}
