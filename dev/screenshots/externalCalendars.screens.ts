import { connectGoogle } from '../browser/connectGoogle';
import { getButton, openApp } from '../browser/openApp';
import { testWithApi as test } from '../browser/testWithApi';

import { captureScreen } from './captureScreen';

test('Google calendars', async ({ page, api }) => {
    await openApp(page, '/settings', ['sample']);
    await connectGoogle(page, api);
    await captureScreen(page, 'google-connected');
    await getButton(page, /^Calendars/).click();
    await captureScreen(page, 'google-calendars');

    await openApp(page, '/day/2027-01-25');
    await getButton(page, /Public holiday/).click();
    await getButton(page, 'Duplicate').waitFor();
    await captureScreen(page, 'google-event-read-only');

    await page.route('**/google/token', (route) =>
        route.fulfill({ status: 400, json: { code: 'invalid_grant', message: 'The refresh token is revoked' } })
    );
    await openApp(page, '/settings');
    await getButton(page, 'Reconnect Google').waitFor();
    await captureScreen(page, 'google-reconnect');
    await getButton(page, 'Back').click();
    await captureScreen(page, 'google-reconnect-notice');
});
