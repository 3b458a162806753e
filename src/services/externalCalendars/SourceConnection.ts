import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';
import memoize from 'lodash/memoize';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import {
    listExternalCalendars,
    replaceExternalCalendars
} from '@/database/externalCalendars/externalCalendarRepository';
import type { ExternalWrite } from '@/database/externalCalendars/externalTables';
import { listExternalWrites } from '@/database/externalCalendars/externalWriteRepository';
import type { Month } from '@/domain/dates/months';
import { getSourceName, type SourceName } from '@/domain/externalCalendars/ExternalEvent';
import { logUnexpectedError } from '@/lib/apiClient';
import { type CalendarSource, CalendarSourceError, type SeriesCapabilities } from '@/platform/calendars/CalendarSource';
import type { CoreServices } from '@/services/CoreServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';

import { convertWriteToLocalEvent } from './externalEventWrites';
import { refreshCalendar } from './refreshCalendar';
import { sendExternalWrite } from './sendExternalWrite';

/** `unauthorized` is a denied permission or a refused token. The cache stays in every status but `off`. */
const connectionStateSchema = z.object({ status: z.enum(['off', 'connected', 'unreachable', 'unauthorized']) });

export type ConnectionState = z.infer<typeof connectionStateSchema>;

/** Keeps the cache of one source current and sends its queued writes. Its operations run one at a time. */
export interface SourceConnection {
    store: StoreApi<ConnectionState>;
    capabilities: SeriesCapabilities;
    connectSource: () => Promise<void>;
    /** Removes the cache. New and edited events that have not been sent become the app's own events. */
    disconnectSource: () => Promise<void>;
    /** Reads the calendar list and all changes. A failure shows in `store`. */
    refreshSource: () => Promise<void>;
    /** Reads only the required months that are not cached yet. A failure shows in `store`. */
    loadMissingMonths: () => Promise<void>;
    /** Sends the queued writes in order. Rejects if they must be retried. */
    sendWrites: () => Promise<void>;
}

export function reportSourceFailure(error: unknown): void {
    // Being offline is a normal state, which the connection's status already shows.
    if (!isAxiosError(error)) {
        logUnexpectedError('Accessing a calendar source', error);
    }
}

export async function loadSourceConnection(
    { database, platform }: CoreServices,
    name: SourceName,
    source: CalendarSource,
    listRequiredMonths: () => Month[]
): Promise<SourceConnection> {
    const store = await loadPersistedStore<ConnectionState>(platform.keyValueStore, {
        key: `calendarSource.${name}`,
        schema: connectionStateSchema,
        defaults: { status: 'off' }
    });
    const mutex = new Mutex();
    const getCurrentMonths = memoize<(calendarId: string) => Set<Month>>(() => new Set());

    async function listWrites(statuses: ExternalWrite['status'][]) {
        const writes = await database.runQuery((orm) => listExternalWrites(orm, statuses));
        return writes.filter(({ calendarId }) => getSourceName(calendarId) === name);
    }

    /** Runs `operation` unless the source is off, and records the outcome as the status. */
    function runConnected(operation: () => Promise<void>): Promise<void> {
        return mutex.runExclusive(async () => {
            try {
                if (store.getState().status !== 'off') {
                    await operation();
                }
            } catch (error) {
                const isUnauthorized = error instanceof CalendarSourceError && error.kind === 'unauthorized';
                store.setState({ status: isUnauthorized ? 'unauthorized' : 'unreachable' });
                if (!isUnauthorized) {
                    throw error;
                }
            }
        });
    }

    /** One calendar that fails does not keep the others from being read. */
    async function refreshCalendars(checksForChanges: boolean) {
        const failures: unknown[] = [];
        for (const calendar of await database.runQuery((orm) => listExternalCalendars(orm, name))) {
            const request = {
                calendar,
                months: listRequiredMonths(),
                currentMonths: getCurrentMonths(calendar.id),
                checksForChanges
            };
            await refreshCalendar(database, source, request).catch((error) => failures.push(error));
        }
        if (failures.length > 0) {
            throw failures[0];
        }
    }

    async function readSource() {
        const calendars = await source.listCalendars();
        await database.runTransaction((transaction) => replaceExternalCalendars(transaction, name, calendars));
        await refreshCalendars(true);
        store.setState({ status: 'connected' });
    }

    const refreshSource = () => runConnected(readSource).catch(reportSourceFailure);

    return {
        store,
        capabilities: source.capabilities,
        refreshSource,
        loadMissingMonths: () => runConnected(() => refreshCalendars(false)).catch(reportSourceFailure),
        connectSource() {
            store.setState({ status: 'connected' });
            return refreshSource();
        },
        disconnectSource: () =>
            mutex.runExclusive(async () => {
                const writes = await listWrites(['queued', 'attempted', 'applied', 'rejected']);
                await database.runTransaction(async (transaction) => {
                    for (const write of writes) {
                        await convertWriteToLocalEvent(transaction, write, platform.clock.getTimeZone());
                    }
                    await replaceExternalCalendars(transaction, name, []);
                });
                store.setState({ status: 'off' });
            }),
        sendWrites: () =>
            runConnected(async () => {
                const writes = await listWrites(['queued', 'attempted', 'applied']);
                for (const write of writes.filter(({ status }) => status !== 'applied')) {
                    await sendExternalWrite(database, source, write);
                }
                if (writes.length > 0) {
                    await readSource();
                }
            })
    };
}
