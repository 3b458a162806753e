import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_COLOR_THEME } from '@/constants/theme';
import { type PremiumState, resolvePremiumState } from '@/domain/premium/resolvePremiumState';
import { NO_ENTITLEMENT } from '@/schemas/premium/entitlement';
import { DEFAULT_WIDGET_DESIGN, type PremiumSettings, premiumSettingsSchema } from '@/schemas/premium/premiumSettings';
import { loadPersistedStore } from '@/stores/loadPersistedStore';

import type { AreaServices, CoreServices } from '../CoreServices';

import { createPurchases, type Purchases } from './Purchases';
import { startWidgetUpdates } from './startWidgetUpdates';

export interface PremiumServices extends AreaServices {
    /** The cached entitlement and the user's choices. */
    settingsStore: StoreApi<PremiumSettings>;
    /** What is in effect now, derived from `settingsStore` and the clock. */
    stateStore: StoreApi<PremiumState>;
    purchases: Purchases;
}

export async function createPremiumServices(core: CoreServices): Promise<PremiumServices> {
    const { platform, clockStore } = core;
    const settingsStore = await loadPersistedStore<PremiumSettings>(platform.keyValueStore, {
        key: 'premium',
        schema: premiumSettingsSchema,
        defaults: {
            entitlement: NO_ENTITLEMENT,
            colorTheme: DEFAULT_COLOR_THEME,
            widgetDesign: DEFAULT_WIDGET_DESIGN,
            showsWeightOnLockScreen: false
        }
    });
    const resolveState = () => resolvePremiumState(settingsStore.getState(), platform.clock.getCurrentTime());
    const stateStore = createStore(resolveState);
    const purchases = createPurchases(platform, settingsStore);

    function updateState() {
        const state = resolveState();
        if (!isEqual(state, stateStore.getState())) {
            stateStore.setState(state);
        }
    }

    function handleForeground(isForeground: boolean) {
        if (isForeground) {
            void purchases.refreshEntitlement();
        }
    }

    function startBackgroundWork() {
        const stopFunctions = [
            settingsStore.subscribe(updateState),
            clockStore.subscribe(updateState),
            platform.lifecycle.subscribeToForeground(handleForeground),
            startWidgetUpdates(core, stateStore)
        ];
        handleForeground(true);
        return () => stopFunctions.forEach((stop) => stop());
    }

    return { settingsStore, stateStore, purchases, startBackgroundWork };
}
