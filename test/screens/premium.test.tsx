import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/platform/billing/unavailableBilling';

import { createTestPlatform } from '../support/createTestPlatform';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildExam } from '../support/schoolBuilders';

it("shows the store's prices", async () => {
    await renderApp({ path: '/premium' });

    expect(await screen.findByRole('radio', { name: 'Annual' })).toHaveTextContent(/£15\.00/);
});

it('says that a purchase was cancelled', async () => {
    const { platform } = await renderApp({ path: '/premium' });
    platform.billing.purchasePlan.mockResolvedValue('cancelled');

    await pressButton('Continue');

    expect(await screen.findByText('The purchase was cancelled.')).toBeOnTheScreen();
});

it('says that a purchase failed', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const { platform } = await renderApp({ path: '/premium' });
    platform.billing.purchasePlan.mockRejectedValue(new Error('Payment declined'));

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('The store could not complete that. Please try again.');
});

it('says when there is nothing to restore', async () => {
    await renderApp({ path: '/premium' });

    await pressButton('Restore');

    expect(await screen.findByText('There is no active purchase to restore on this store account.')).toBeOnTheScreen();
});

it('restores a plan with its end date', async () => {
    const { platform } = await renderApp({ path: '/premium' });
    platform.billing.restorePurchases.mockResolvedValue({
        premium: 'annual',
        premiumExpires: '2027-06-01T12:00:00.000Z'
    });

    await pressButton('Restore');

    expect(await screen.findByText('Annual · Paid until 1 Jun')).toBeOnTheScreen();
});

it('says when a plan ended', async () => {
    const platform = createTestPlatform({ currentDate: '2027-03-01' });
    await platform.billing.purchasePlan('monthly');

    await renderApp({ path: '/premium', platform });

    expect(await screen.findByText(/^Your plan ended on 14 Feb\./)).toBeOnTheScreen();
});

it('says that purchases are unavailable in a release build', async () => {
    const platform = createTestPlatform();
    platform.billing.listProducts.mockImplementation(unavailableBilling.listProducts);

    await renderApp({ path: '/premium', platform });

    expect(await screen.findByText(/^Purchases are not available/)).toBeOnTheScreen();
});

it('previews a locked theme without applying it', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('Colour theme');
    await pressControl('radio', 'Ocean, needs Premium');
    await screen.findByRole('button', { name: 'Unlock with Premium' });
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Colour theme' })).toHaveTextContent(/Emerald/);
});

it("previews widgets with the user's own data", async () => {
    await renderApp({
        path: '/settings/widgets',
        records: { exam: [buildExam({ title: 'Finals', date: '2027-01-26' })] }
    });

    expect(await screen.findByLabelText('Next exam · 12 days · Finals · Tue 26 Jan')).toBeOnTheScreen();
});
