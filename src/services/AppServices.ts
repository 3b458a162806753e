import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient, invalidateTables } from '@/lib/queryClient';
import type { PlatformServices } from '@/platform/PlatformServices';
import { startClockUpdates } from '@/stores/clockStore';
import { createOverlayStore, type OverlayStore } from '@/stores/overlayStore';

import { type CoreServices, createCoreServices } from './CoreServices';
import {
    createExternalCalendarServices,
    type ExternalCalendarServices
} from './externalCalendars/ExternalCalendarServices';
import { createLogServices, type LogServices } from './log/LogServices';
import { createNoteServices, type NoteServices } from './notes/NoteServices';
import { createPremiumServices, type PremiumServices } from './premium/PremiumServices';
import { createReminderServices, type ReminderServices } from './reminders/ReminderServices';
import { createSharingServices, type SharingServices } from './sharing/SharingServices';
import { createSyncServices, type SyncServices } from './sync/SyncServices';

export interface AppServices extends CoreServices {
    queryClient: QueryClient;
    overlayStore: OverlayStore;
    sync: SyncServices;
    externalCalendars: ExternalCalendarServices;
    sharing: SharingServices;
    notes: NoteServices;
    reminders: ReminderServices;
    premium: PremiumServices;
    log: LogServices;
}

export async function createAppServices(platform: PlatformServices): Promise<AppServices> {
    const core = await createCoreServices(platform);
    const sync = await createSyncServices(core);
    const externalCalendars = await createExternalCalendarServices(core, sync.jobQueue);
    sync.account.registerEraseHandler(externalCalendars.eraseData);
    return {
        ...core,
        queryClient: createQueryClient(),
        overlayStore: createOverlayStore(),
        sync,
        externalCalendars,
        sharing: await createSharingServices(core, sync),
        notes: await createNoteServices(core),
        log: await createLogServices(core, sync),
        reminders: await createReminderServices(core),
        premium: await createPremiumServices(core)
    };
}

/** Starts all background work. Returns a function that stops it. */
export function startAppServices(services: AppServices): () => void {
    const {
        platform,
        database,
        clockStore,
        queryClient,
        sync,
        externalCalendars,
        sharing,
        notes,
        log,
        reminders,
        premium
    } = services;
    const stopFunctions = [
        startClockUpdates(clockStore, platform),
        database.subscribeToChanges(({ changedTables }) => invalidateTables(queryClient, changedTables)),
        ...[sync, externalCalendars, sharing, notes, log, reminders, premium].map((area) => area.startBackgroundWork())
    ];
    return () => stopFunctions.forEach((stop) => stop());
}
