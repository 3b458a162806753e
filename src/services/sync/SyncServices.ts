import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { RecordChange } from '@/database/Database';
import { applyUnknownData } from '@/database/sync/applyUnknownData';
import { listMediaKeys } from '@/domain/sync/mediaKeys';
import { logError } from '@/lib/logError';
import type { AreaServices, CoreServices } from '@/services/CoreServices';
import { isMediaKey } from '@protocol/media';

import { createSyncEngine, type SyncEngine } from './SyncEngine';
import { type AccountService, createAccountService } from './account/AccountService';
import { loadSession, type Session } from './account/Session';
import { type JobQueue, loadJobQueue } from './jobs/JobQueue';
import { createMediaLibrary, type MediaLibrary } from './media/MediaLibrary';
import { type MediaContext, removeUnreferencedFiles } from './media/mediaTransfers';

const WRITE_DELAY_MS = 1.5 * SECOND_MS;
/** Each save of handwriting is a whole new file, and only the versions that are pushed are uploaded. */
const INK_WRITE_DELAY_MS = 15 * SECOND_MS;
/** Also bounds how long continuous writing can postpone a cycle. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export interface SyncServices extends AreaServices {
    account: AccountService;
    engine: SyncEngine;
    jobQueue: JobQueue;
    media: MediaLibrary;
    session: Session;
}

function replacesInk({ type, before, after }: RecordChange): boolean {
    return type === 'dayPage' && !isEqual(listMediaKeys(before), listMediaKeys(after));
}

/** Syncs after a write, on entering and leaving the foreground, on reconnect, on sign-in and periodically. */
function startSyncTriggers({ database, platform }: CoreServices, session: Session, engine: SyncEngine): () => void {
    const scheduleAfterWrite = debounce(engine.scheduleCycle, WRITE_DELAY_MS);
    const scheduleAfterInkWrite = debounce(engine.scheduleCycle, INK_WRITE_DELAY_MS);
    const pollTimer = setInterval(engine.scheduleCycle, POLL_INTERVAL_MS);
    const stopFunctions = [
        () => clearInterval(pollTimer),
        () => scheduleAfterWrite.cancel(),
        () => scheduleAfterInkWrite.cancel(),
        platform.lifecycle.subscribeToForeground(engine.scheduleCycle),
        platform.network.subscribeToReconnect(engine.scheduleCycle),
        database.subscribeToChanges(({ recordChanges }) => {
            if (recordChanges.some(replacesInk)) {
                scheduleAfterInkWrite();
            } else if (recordChanges.length > 0) {
                scheduleAfterWrite();
            }
        }),
        session.store.subscribe(({ status }) => {
            if (status === 'active') {
                engine.syncNow().catch((error) => logError('Starting a sync', error));
            }
        })
    ];
    return () => stopFunctions.forEach((stop) => stop());
}

/** Removes unreferenced files when the app leaves the foreground, where the scan delays nothing. */
function startMediaCleanup({ platform }: CoreServices, context: MediaContext): () => void {
    const removeFiles = throttle(
        () => void removeUnreferencedFiles(context).catch((error) => logError('Removing unreferenced files', error)),
        CLEANUP_INTERVAL_MS,
        { trailing: false }
    );
    const stopFunctions = [
        () => removeFiles.cancel(),
        context.database.subscribeToChanges(({ recordChanges }) => context.media.trackChanges(recordChanges)),
        platform.lifecycle.subscribeToForeground((isForeground) => {
            if (!isForeground) {
                removeFiles();
            }
        })
    ];
    return () => stopFunctions.forEach((stop) => stop());
}

export async function createSyncServices(core: CoreServices): Promise<SyncServices> {
    const { database, platform } = core;
    const [jobQueue, session] = await Promise.all([
        loadJobQueue(platform),
        loadSession(platform),
        database.runTransaction(applyUnknownData)
    ]);
    const media = createMediaLibrary(platform, (missingKey) => {
        if (isMediaKey(missingKey)) {
            jobQueue.prioritizeJob('downloadMedia', missingKey);
        }
    });
    const mediaContext = { database, fileStore: platform.fileStore, media };
    const engine = createSyncEngine(mediaContext, session, jobQueue);
    return {
        account: createAccountService(core, session, engine),
        engine,
        jobQueue,
        media,
        session,
        startBackgroundWork() {
            const stopFunctions = [
                startSyncTriggers(core, session, engine),
                startMediaCleanup(core, mediaContext),
                jobQueue.startQueue()
            ];
            return () => stopFunctions.forEach((stop) => stop());
        }
    };
}
