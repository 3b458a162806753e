import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import { isValidTimeZone } from '@/domain/dates/timeZones';
import { assembleEvents } from '@/domain/events/ics/assembleEvents';
import { createZoneResolver } from '@/domain/events/ics/createZoneResolver';
import { IcsComponentError, parseComponent, type SkipReason, splitComponents } from '@/domain/events/ics/icsComponents';
import { type IcsEvent, parseIcsEvent } from '@/domain/events/ics/parseIcsEvent';
import { isSeries } from '@/domain/events/recurrence/occurrences';
import { i18n } from '@/lib/i18n';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import { eventSchema, type LocalEvent } from '@/schemas/events/event';

const COMPONENTS_PER_STEP = 500;

export interface SkippedEntry {
    title: string;
    reason: SkipReason;
}

export interface IcsContent {
    events: LocalEvent[];
    skippedEntries: SkippedEntry[];
}

/**
 * Reads the events of an .ics file, reporting progress from 0 to 1. Floating times take the file's X-WR-TIMEZONE, or
 * else `viewerZone`. Throws `IcsFileError` if `text` is not a complete calendar.
 */
export async function parseIcsFile(
    text: string,
    viewerZone: string,
    onProgress?: (progress: number) => void
): Promise<IcsContent> {
    const skippedEntries: SkippedEntry[] = [];

    function parseOrSkip<Result>(componentText: string, parseText: (text: string) => Result): Result[] {
        try {
            return [parseText(componentText)];
        } catch (error) {
            if (!(error instanceof IcsComponentError)) {
                throw error;
            }
            const title = /^(?:SUMMARY|TZID)[^:]*:(.+)$/im.exec(componentText)?.[1]?.replaceAll('\\', '');
            skippedEntries.push({ title: title ?? i18n.t('events.untitled'), reason: error.reason });
            return [];
        }
    }

    const [zoneTexts, entryTexts] = partition(splitComponents(text), (component) =>
        /^BEGIN:VTIMEZONE/i.test(component)
    );
    const calendarZone = /^X-WR-TIMEZONE[^:]*:(\S+)/im.exec(text)?.[1];
    const resolveZone = createZoneResolver(
        zoneTexts.flatMap((zoneText) => parseOrSkip(zoneText, parseComponent)),
        calendarZone && isValidTimeZone(calendarZone) ? calendarZone : viewerZone
    );

    const components: IcsEvent[] = [];
    const steps = chunk(entryTexts, COMPONENTS_PER_STEP);
    const parseEntry = (entryText: string) => parseIcsEvent(parseComponent(entryText), resolveZone);
    for (const [stepIndex, stepTexts] of steps.entries()) {
        components.push(...stepTexts.flatMap((entryText) => parseOrSkip(entryText, parseEntry)));
        onProgress?.((stepIndex + 1) / steps.length);
        await yieldToEventLoop();
    }

    const { events, cancelledTitles } = assembleEvents(components);
    const [validEvents, invalidEvents] = partition(events, (event) => eventSchema.safeParse(event).success);
    return {
        // UTC is only the notation of a single event, which the user expects to edit in local time.
        events: validEvents.map((event) =>
            event.timeZone === 'UTC' && !isSeries(event) ? { ...event, timeZone: viewerZone } : event
        ),
        skippedEntries: [
            ...skippedEntries,
            ...invalidEvents.map(({ title }): SkippedEntry => ({ title, reason: 'malformed' })),
            ...cancelledTitles.map((title): SkippedEntry => ({ title, reason: 'cancelled' }))
        ]
    };
}
