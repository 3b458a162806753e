import type { StoreApi } from 'zustand/vanilla';

import { purgeExpiredNotes } from '@/database/notes/noteRepository';
import { logError } from '@/lib/logError';
import { defaultInkPreferences, type InkPreferences, inkPreferencesSchema } from '@/schemas/ink/inkPreferences';
import { type NotePreferences, notePreferencesSchema } from '@/schemas/notes/notePreferences';
import type { AreaServices, CoreServices } from '@/services/CoreServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';

export interface NoteServices extends AreaServices {
    preferencesStore: StoreApi<NotePreferences>;
    inkPreferencesStore: StoreApi<InkPreferences>;
}

/** Purges the trash now and at the start of each day. Returns a function that stops. */
function startTrashPurge({ database, clockStore }: CoreServices): () => void {
    function purgeTrash() {
        database.runTransaction(purgeExpiredNotes).catch((error) => logError('Purging the trash', error));
    }

    purgeTrash();
    return clockStore.subscribe((clock, previousClock) => {
        if (clock.today !== previousClock.today) {
            purgeTrash();
        }
    });
}

export async function createNoteServices(core: CoreServices): Promise<NoteServices> {
    const { keyValueStore } = core.platform;
    const preferencesStore = await loadPersistedStore<NotePreferences>(keyValueStore, {
        key: 'notePreferences',
        schema: notePreferencesSchema,
        defaults: { layout: 'grid', order: 'newest' }
    });
    const inkPreferencesStore = await loadPersistedStore(keyValueStore, {
        key: 'inkPreferences',
        schema: inkPreferencesSchema,
        defaults: defaultInkPreferences
    });
    return { preferencesStore, inkPreferencesStore, startBackgroundWork: () => startTrashPurge(core) };
}
