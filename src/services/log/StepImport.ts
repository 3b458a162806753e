import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { logError } from '@/lib/logError';
import { loadPersistedStore } from '@/stores/loadPersistedStore';

import type { CoreServices } from '../CoreServices';

import { importSteps } from './importSteps';

export interface StepImport {
    store: StoreApi<{ isEnabled: boolean }>;
    /** Asks for permission and imports. Returns the number of days imported. */
    enableImport: () => Promise<number | 'denied'>;
    /** While enabled, imports now and on each return to the foreground. Returns a function that stops. */
    startImporting: () => () => void;
}

export async function createStepImport({ platform, database, clockStore }: CoreServices): Promise<StepImport> {
    const { health, keyValueStore, lifecycle } = platform;
    const store = await loadPersistedStore(keyValueStore, {
        key: 'stepImport',
        schema: z.object({ isEnabled: z.boolean() }),
        defaults: { isEnabled: false }
    });

    async function importIfAllowed() {
        if (store.getState().isEnabled && health && (await health.checkPermission())) {
            await importSteps(database, health, clockStore.getState());
        }
    }

    function handleForeground(isForeground: boolean) {
        if (isForeground) {
            importIfAllowed().catch((error) => logError('Importing steps', error));
        }
    }

    return {
        store,
        async enableImport() {
            if (!health || !(await health.requestPermission())) {
                return 'denied';
            }
            store.setState({ isEnabled: true });
            return importSteps(database, health, clockStore.getState());
        },
        startImporting() {
            handleForeground(true);
            return lifecycle.subscribeToForeground(handleForeground);
        }
    };
}
