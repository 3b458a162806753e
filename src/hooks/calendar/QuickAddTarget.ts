import type { Day, Time } from '@/schemas/fields';

/** What the user entered in Quick add. */
export interface QuickAddEntry {
    title: string;
    startDay: Day;
    startTime?: Time;
    endDay?: Day;
    endTime?: Time;
    /** An RFC 5545 RRULE value, for an event or a reminder. */
    repeatRule?: string;
    categoryId?: string;
    /** Applies to an event. */
    calendarId?: string;
}

/** Connects Quick add to one kind of item. */
export interface QuickAddTarget {
    /** Saves the item and tells the user. Resolves to false if it was not saved. */
    addEntry: (entry: QuickAddEntry) => Promise<boolean>;
    /** Opens the full editor, prefilled. `entry.title` can be empty. */
    openEditor: (entry: QuickAddEntry) => void;
}
