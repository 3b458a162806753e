import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { deriveId } from '@/domain/records/deriveId';
import type { LocalEvent } from '@/schemas/events/event';
import { idSchema } from '@/schemas/fields';

import { editSeries } from '../recurrence/editSeries';
import { buildDetailsAt, isSeries } from '../recurrence/occurrences';

import { convertToSeriesStart, type IcsEvent } from './parseIcsEvent';

const OWN_UID_SUFFIX = '@fernday';

export function getEventUid(event: LocalEvent): string {
    return event.externalId ?? event.id + OWN_UID_SUFFIX;
}

/** The id derives from the UID, so a second import, or an import of the app's own export, meets the same records. */
function identifyByUid(uid: string): Pick<LocalEvent, 'id' | 'externalId'> {
    const ownId = uid.endsWith(OWN_UID_SUFFIX) && idSchema.safeParse(uid.slice(0, -OWN_UID_SUFFIX.length)).data;
    return ownId ? { id: ownId, externalId: null } : { id: deriveId('event', uid), externalId: uid };
}

/** For a component that its UID does not identify: the UID is absent or reused, or the series is not in the file. */
function buildStandaloneEvent({ uid, recurrenceId, fields }: IcsEvent): LocalEvent {
    const keyParts = recurrenceId ? [String(recurrenceId.wallTime)] : [fields.start, fields.title];
    return { ...fields, id: deriveId('event', uid, ...keyParts), externalId: null, categoryId: null };
}

/** `changedOccurrences` are in ascending SEQUENCE order. RANGE=THISANDFUTURE divides the series into several events. */
function buildSeries(main: IcsEvent, changedOccurrences: IcsEvent[]): LocalEvent[] {
    const changes = changedOccurrences.flatMap(({ recurrenceId, isCancelled, fields }) =>
        recurrenceId
            ? [
                  {
                      originalStart: convertToSeriesStart(recurrenceId, main.fields),
                      override: isCancelled ? null : buildDetailsAt(fields, fields.start),
                      includesFollowing: recurrenceId.includesFollowing
                  }
              ]
            : []
    );
    const [rangeChanges, singleChanges] = partition(
        changes,
        ({ includesFollowing, override }) => includesFollowing && override !== null
    );
    const allExceptions = [
        ...main.fields.exceptions,
        ...singleChanges.map(({ originalStart, override }) => ({ originalStart, override }))
    ];
    let series: LocalEvent = {
        ...main.fields,
        ...identifyByUid(main.uid),
        categoryId: null,
        exceptions: Object.values(keyBy(allExceptions, 'originalStart'))
    };

    const laterParts: LocalEvent[] = [];
    for (const { originalStart, override } of sortBy(rangeChanges, 'originalStart').reverse()) {
        const edit = { originalStart, changes: { ...override }, scope: 'following' } as const;
        const [earlierPart = series, ...newParts] = editSeries(
            series,
            edit,
            deriveId('event', main.uid, originalStart)
        );
        series = earlierPart;
        laterParts.push(...newParts);
    }
    return [series, ...laterParts];
}

function assembleUidGroup(components: IcsEvent[]): { events: LocalEvent[]; cancelled: IcsEvent[] } {
    const [changedOccurrences, allMains] = partition(sortBy(components, 'sequence'), 'recurrenceId');
    const latestSequence = allMains.at(-1)?.sequence;
    const latestMains = allMains.filter(({ uid, sequence }) => !uid || sequence === latestSequence);
    const mains = uniqBy(latestMains.reverse(), ({ fields }) => `${fields.start} ${fields.title}`);
    const main =
        mains.length === 1 && mains[0]?.uid ? mains[0] : mains.find(({ uid, fields }) => uid && isSeries(fields));

    const isSeriesPresent = main !== undefined && isSeries(main.fields);
    const standalones = [
        ...mains.filter((candidate) => candidate !== main),
        ...(isSeriesPresent ? [] : changedOccurrences)
    ];
    // A changed occurrence can also replace an event that does not repeat.
    const isMainReplaced =
        main &&
        !isSeriesPresent &&
        changedOccurrences.some(
            ({ recurrenceId }) => recurrenceId && convertToSeriesStart(recurrenceId, main.fields) === main.fields.start
        );
    const mainEvents =
        main && !main.isCancelled && !isMainReplaced
            ? buildSeries(main, isSeriesPresent ? changedOccurrences : [])
            : [];
    const [cancelled, active] = partition(standalones, 'isCancelled');
    return {
        events: [...mainEvents, ...active.map(buildStandaloneEvent)],
        cancelled: main?.isCancelled ? [main, ...cancelled] : cancelled
    };
}

/** Joins the components that share a UID into events. The highest SEQUENCE of each wins. */
export function assembleEvents(components: IcsEvent[]): { events: LocalEvent[]; cancelledTitles: string[] } {
    const groups = Object.values(groupBy(components, 'uid')).map(assembleUidGroup);
    return {
        events: Object.values(
            keyBy(
                groups.flatMap(({ events }) => events),
                'id'
            )
        ),
        cancelledTitles: groups.flatMap(({ cancelled }) => cancelled.map(({ fields }) => fields.title))
    };
}
