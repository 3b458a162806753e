import type { LocalEvent } from '@/schemas/events/event';

/** Returns epoch milliseconds that enclose `event`, reading the days of an all-day event as UTC midnights. */
export function calculateEventSpan(event: LocalEvent): { spanStart: number; spanEnd: number } {
    return { spanStart: Date.parse(event.start), spanEnd: Date.parse(event.end) };
}
