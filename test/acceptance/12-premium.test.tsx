import { screen } from '@testing-library/react-native';

import type { TestPlatform } from '../support/createTestPlatform';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const AD_TEXT = 'Ad · Fernday Premium';

async function buyLifetimePlan(): Promise<TestPlatform> {
    const { platform } = await renderApp();
    await pressButton(AD_TEXT);
    await pressControl('radio', 'Lifetime');
    await pressButton('Continue');
    await screen.findByText('Premium is active');
    return platform;
}

async function chooseOceanTheme() {
    await pressButton('Colour themes');
    await pressControl('radio', /^Ocean/);
}

function restartOffline(platform: TestPlatform, path?: string) {
    platform.billing.getEntitlement.mockReturnValue(new Promise(() => undefined));
    return restartApp(platform, path);
}

describe('buying the lifetime plan', () => {
    it('removes the ad', async () => {
        await buyLifetimePlan();

        await pressButton('Close');

        await screen.findByRole('button', { name: 'January 2027' });
        expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
    });

    it('makes a custom theme selectable', async () => {
        await buyLifetimePlan();

        await chooseOceanTheme();

        expect(await screen.findByLabelText('Ocean')).toBeChecked();
    });

    it('keeps the ad away after an offline restart', async () => {
        await restartOffline(await buyLifetimePlan());

        await screen.findByRole('button', { name: 'January 2027' });
        expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
    });

    it('keeps the custom theme after an offline restart', async () => {
        const platform = await buyLifetimePlan();
        await chooseOceanTheme();

        await restartOffline(platform, '/settings/theme');

        expect(await screen.findByLabelText('Ocean')).toBeChecked();
    });
});
