import { buildOccurrenceDraft } from '@/domain/events/recurrence/editSeries';
import { findFirstOriginalStart } from '@/domain/events/recurrence/occurrences';
import { useRecord } from '@/hooks/records/useRecord';
import type { EventDraft, LocalEvent } from '@/schemas/events/event';

/** `start` is the original start of an occurrence, and defaults to the first one. */
export type OccurrenceParams = { id: string; start?: string };

interface OpenedOccurrence {
    event: LocalEvent;
    originalStart: string;
    draft: EventDraft;
}

/** Returns undefined while loading and null when the occurrence does not exist. */
export function useOccurrence({ id, start }: OccurrenceParams): OpenedOccurrence | null | undefined {
    const event = useRecord('event', id);

    if (!event) {
        return event;
    }
    const originalStart = start ?? findFirstOriginalStart(event) ?? event.start;
    const draft = buildOccurrenceDraft(event, originalStart);
    return draft && { event, originalStart, draft };
}
