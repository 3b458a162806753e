import debounce from 'lodash/debounce';
import uniq from 'lodash/uniq';

import { MINUTE_MS } from '@/constants/time';
import { clearTables } from '@/database/clearTables';
import { externalTables, externalWriteTable } from '@/database/externalCalendars/externalTables';
import { listExternalWrites } from '@/database/externalCalendars/externalWriteRepository';
import { LOCAL_CALENDAR_ID } from '@/domain/calendar/CalendarItem';
import type { DayRange } from '@/domain/dates/days';
import { addMonths, getMonth, listMonths, type Month } from '@/domain/dates/months';
import { getSourceName, type SourceName, sourceNames } from '@/domain/externalCalendars/ExternalEvent';
import { logError } from '@/lib/logError';
import type { AreaServices, CoreServices } from '@/services/CoreServices';
import type { JobQueue } from '@/services/sync/jobs/JobQueue';

import { loadSourceConnection, reportSourceFailure, type SourceConnection } from './SourceConnection';
import { createGoogleSession, type GoogleSession } from './google/GoogleSession';
import { createGoogleCalendarSource } from './google/createGoogleCalendarSource';

const WRITE_JOB = 'writeExternalEvent';
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
/** Months that the user swipes straight past are not requested. */
const MONTH_LOAD_DELAY_MS = 150;

export interface ExternalCalendarServices extends AreaServices {
    /** A source is null where the platform or the build lacks it. */
    connections: Record<SourceName, SourceConnection | null>;
    googleSession: GoogleSession | null;
    /** False when the calendar, such as one on an Android device, cannot store `repeatRule`. */
    supportsRule: (calendarId: string, repeatRule: string | null) => boolean;
    /** Disconnects every source and discards its cache and unsent writes. */
    eraseData: () => Promise<void>;
    /** Keeps the months of `range` loaded until the returned function is called. */
    retainRange: (range: DayRange) => () => void;
}

export async function createExternalCalendarServices(
    core: CoreServices,
    jobQueue: JobQueue
): Promise<ExternalCalendarServices> {
    const { platform, database, clockStore } = core;
    const retainedRanges = new Set<DayRange>();

    function listRequiredMonths(): Month[] {
        const currentMonth = getMonth(clockStore.getState().today);
        return uniq([currentMonth, addMonths(currentMonth, 1), ...[...retainedRanges].flatMap(listMonths)]);
    }

    const googleSession = createGoogleSession(platform);
    const connections = {
        google:
            googleSession &&
            (await loadSourceConnection(
                core,
                'google',
                createGoogleCalendarSource(platform, googleSession),
                listRequiredMonths
            )),
        deviceCloud:
            platform.deviceCalendarSource &&
            (await loadSourceConnection(core, 'deviceCloud', platform.deviceCalendarSource, listRequiredMonths))
    };
    const availableConnections = Object.values(connections).filter((connection) => connection !== null);
    const refreshSources = () => availableConnections.forEach((connection) => void connection.refreshSource());
    const scheduleMonthLoad = debounce(
        () => availableConnections.forEach((connection) => void connection.loadMissingMonths()),
        MONTH_LOAD_DELAY_MS
    );

    /** A job's id is the name of a source, whose writes it sends in order. */
    async function listSourcesWithWrites(statuses: ('queued' | 'attempted')[]): Promise<SourceName[]> {
        const writes = await database.runQuery((orm) => listExternalWrites(orm, statuses));
        return uniq(writes.map(({ calendarId }) => getSourceName(calendarId)));
    }

    function enqueueWrites(statuses: ('queued' | 'attempted')[]) {
        listSourcesWithWrites(statuses).then(
            (names) => jobQueue.enqueueJobs(WRITE_JOB, names),
            (error) => logError('Listing external writes', error)
        );
    }

    jobQueue.registerHandler(WRITE_JOB, {
        listPendingIds: () => listSourcesWithWrites(['queued', 'attempted']),
        async runJob(id) {
            const name = sourceNames.find((candidate) => candidate === id);
            await (name && connections[name]?.sendWrites());
        },
        reportFailure: reportSourceFailure
    });

    return {
        connections,
        googleSession,
        supportsRule: (calendarId, repeatRule) =>
            calendarId === LOCAL_CALENDAR_ID ||
            !repeatRule ||
            connections[getSourceName(calendarId)]?.capabilities.supportsRule(repeatRule) === true,
        async eraseData() {
            await database.runTransaction((transaction) => clearTables(transaction, externalTables));
            await Promise.all(availableConnections.map((connection) => connection.disconnectSource()));
            await googleSession?.signOut();
        },
        retainRange(range) {
            retainedRanges.add(range);
            scheduleMonthLoad();
            return () => retainedRanges.delete(range);
        },
        startBackgroundWork() {
            refreshSources();
            const timer = setInterval(refreshSources, REFRESH_INTERVAL_MS);
            const stopFunctions = [
                () => clearInterval(timer),
                () => scheduleMonthLoad.cancel(),
                // Neither source announces changes, and a permission can change while the app is in the background.
                platform.lifecycle.subscribeToForeground((isForeground) => isForeground && refreshSources()),
                platform.network.subscribeToReconnect(refreshSources),
                database.subscribeToChanges(
                    ({ changedTables }) => changedTables.has(externalWriteTable) && enqueueWrites(['queued'])
                ),
                ...availableConnections.map(({ store }) =>
                    store.subscribe(
                        (state, previous) =>
                            previous.status === 'unauthorized' &&
                            state.status === 'connected' &&
                            enqueueWrites(['queued', 'attempted'])
                    )
                )
            ];
            return () => stopFunctions.forEach((stop) => stop());
        }
    };
}
