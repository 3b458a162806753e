import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { saveRecords } from '@/database/records/recordWrites';
import { unavailableBilling } from '@/platform/billing/unavailableBilling';
import { NO_ENTITLEMENT } from '@/schemas/premium/entitlement';
import { createCoreServices } from '@/services/CoreServices';
import { createPremiumServices } from '@/services/premium/PremiumServices';
import { startClockUpdates } from '@/stores/clockStore';

import { buildTask } from '../../support/builders';
import { createTestPlatform } from '../../support/createTestPlatform';
import { buildPhoto } from '../../support/logBuilders';

let stopServices: () => void;

async function startPremium(platform = createTestPlatform()) {
    const core = await createCoreServices(platform);
    const premium = await createPremiumServices(core);
    const stopFunctions = [startClockUpdates(core.clockStore, platform), premium.startBackgroundWork()];
    stopServices = () => stopFunctions.forEach((stop) => stop());
    return { ...premium, platform, database: core.database, getState: premium.stateStore.getState };
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => stopServices());

describe('a plan', () => {
    it.each([
        ['11:59', 'active'],
        ['12:00', 'lapsed']
    ])('that expires at 12:00 is, at %s with the app open, %s', async (currentTime, expectedStatus) => {
        const { purchases, platform, getState } = await startPremium();
        await purchases.purchasePlan('monthly');

        platform.clock.setClock({ currentDate: '2027-02-14', currentTime });
        jest.advanceTimersByTime(MINUTE_MS);

        expect(getState().status).toBe(expectedStatus);
    });

    it('for a lifetime never expires', async () => {
        const { purchases, platform, getState } = await startPremium();
        await purchases.purchasePlan('lifetime');

        platform.clock.setClock({ currentDate: '2099-01-01' });
        jest.advanceTimersByTime(MINUTE_MS);

        expect(getState().status).toBe('active');
    });

    it('survives a failed check', async () => {
        const { purchases, platform, getState } = await startPremium();
        await purchases.purchasePlan('annual');
        platform.billing.getEntitlement.mockRejectedValue(new Error('Network unreachable'));

        await purchases.refreshEntitlement();

        expect(getState().status).toBe('active');
    });

    it('ends when the store reports that there is none', async () => {
        const { purchases, platform, getState } = await startPremium();
        await purchases.purchasePlan('lifetime');
        platform.billing.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);

        await purchases.refreshEntitlement();

        expect(getState().status).toBe('none');
    });

    it('survives a slow check that began before the purchase', async () => {
        const platform = createTestPlatform();
        platform.billing.getEntitlement.mockReturnValue(resolveAfter(SECOND_MS, NO_ENTITLEMENT));
        const { purchases, getState } = await startPremium(platform);

        await purchases.purchasePlan('lifetime');
        await jest.advanceTimersByTimeAsync(SECOND_MS);

        expect(getState().status).toBe('active');
    });
});

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
    return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

describe('a purchase that the store confirms after a minute', () => {
    async function startSlowPurchase() {
        const { purchases, platform, getState } = await startPremium();
        platform.billing.purchasePlan.mockReturnValue(
            resolveAfter(MINUTE_MS, { premium: 'lifetime', premiumExpires: null })
        );
        return { getState, pendingOutcome: purchases.purchasePlan('lifetime') };
    }

    it('times out after 30 seconds', async () => {
        const { pendingOutcome } = await startSlowPurchase();

        await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

        expect(await pendingOutcome).toBe('timedOut');
    });

    it('is still granted', async () => {
        const { getState } = await startSlowPurchase();

        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(getState().status).toBe('active');
    });
});

describe('the chosen theme and widget design', () => {
    async function startLapsed() {
        const premium = await startPremium();
        await premium.purchases.purchasePlan('monthly');
        premium.settingsStore.setState({ colorTheme: 'ocean', widgetDesign: 'paper' });
        premium.platform.clock.setClock({ currentDate: '2027-03-01' });
        jest.advanceTimersByTime(MINUTE_MS);
        return premium;
    }

    it('revert to the defaults on a lapse', async () => {
        const { getState } = await startLapsed();

        expect(getState()).toMatchObject({ colorTheme: 'emerald', widgetDesign: 'classic' });
    });

    it('return with the entitlement', async () => {
        const { purchases, getState } = await startLapsed();

        await purchases.purchasePlan('lifetime');

        expect(getState()).toMatchObject({ colorTheme: 'ocean', widgetDesign: 'paper' });
    });
});

describe('widgets', () => {
    it('receive a pending change when the app leaves the foreground', async () => {
        const { database, platform } = await startPremium();
        await database.runTransaction((transaction) =>
            saveRecords(transaction, 'task', [buildTask({ title: 'Pay rent' })])
        );

        platform.lifecycle.setForeground(false);
        await jest.advanceTimersByTimeAsync(0);

        const snapshot = platform.widgetHost.publishSnapshot.mock.lastCall?.[0];
        expect(snapshot?.timeline[0]?.widgets.TasksWidget.label).toBe('1 task left · Pay rent');
    });

    it('are not redrawn for a change that they do not show', async () => {
        const { database, platform } = await startPremium();
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        await database.runTransaction((transaction) => saveRecords(transaction, 'logEntry', [buildPhoto()]));
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(platform.widgetHost.publishSnapshot).toHaveBeenCalledTimes(1);
    });
});

it('grants nothing with the billing of a release build', async () => {
    const platform = createTestPlatform();
    platform.billing.purchasePlan.mockImplementation(unavailableBilling.purchasePlan);
    const { purchases } = await startPremium(platform);

    expect(await purchases.purchasePlan('lifetime')).toBe('failed');
});
