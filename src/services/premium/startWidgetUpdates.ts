import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import type { StoreApi } from 'zustand';

import { SECOND_MS } from '@/constants/time';
import { loadWidgetData, widgetDataTables } from '@/database/widgets/loadWidgetData';
import type { PremiumState } from '@/domain/premium/resolvePremiumState';
import { buildWidgetSnapshot } from '@/domain/widgets/buildWidgetSnapshot';
import { logError } from '@/lib/logError';
import type { WidgetSnapshot } from '@/schemas/widgets/widgetSnapshot';

import type { CoreServices } from '../CoreServices';

/** Batches a burst of edits, and keeps the first update out of the app's start-up. */
const UPDATE_DELAY_MS = 2 * SECOND_MS;

/** Publishes a snapshot whenever its inputs change. Returns a function that stops. */
export function startWidgetUpdates(
    { platform, database, clockStore, settingsStore }: CoreServices,
    premiumStore: StoreApi<PremiumState>
): () => void {
    const { widgetHost, lifecycle } = platform;
    if (!widgetHost) {
        return () => undefined;
    }
    const { publishSnapshot } = widgetHost;
    let publishedSnapshot: WidgetSnapshot | null = null;

    async function updateWidgets() {
        const { today, timeZone } = clockStore.getState();
        const data = await database.runQuery((orm) => loadWidgetData(orm, today));
        const snapshot = buildWidgetSnapshot(data, timeZone, {
            ...settingsStore.getState(),
            ...premiumStore.getState()
        });
        if (!isEqual(snapshot, publishedSnapshot)) {
            await publishSnapshot(snapshot);
            publishedSnapshot = snapshot;
        }
    }

    const scheduleUpdate = debounce(
        () => void updateWidgets().catch((error) => logError('Updating widgets', error)),
        UPDATE_DELAY_MS
    );
    scheduleUpdate();

    const stopFunctions = [
        () => scheduleUpdate.cancel(),
        settingsStore.subscribe(scheduleUpdate),
        premiumStore.subscribe(scheduleUpdate),
        clockStore.subscribe((clock, previousClock) => {
            if (clock.today !== previousClock.today || clock.timeZone !== previousClock.timeZone) {
                scheduleUpdate();
            }
        }),
        database.subscribeToChanges(({ changedTables }) => {
            if (widgetDataTables.some((table) => changedTables.has(table))) {
                scheduleUpdate();
            }
        }),
        // Timers stop in the background, which is when the widgets become visible.
        lifecycle.subscribeToForeground(() => scheduleUpdate.flush())
    ];
    return () => stopFunctions.forEach((stop) => stop());
}
