import type { Page } from '@playwright/test';

import { STAND_IN_ACCOUNT } from '../google/GoogleStandIn';

import { getButton } from './openApp';
import type { ApiFixture } from './testWithApi';

/** Connects the Google stand-in of `api` from the open Settings screen. */
export async function connectGoogle(page: Page, api: ApiFixture): Promise<void> {
    const pendingPopup = page.waitForEvent('popup');
    await getButton(page, 'Connect').click();
    const popup = await pendingPopup;
    await popup.waitForURL((url) => url.searchParams.get('client_id') === api.context.google?.clientId);
    await popup.getByRole('link', { name: 'Allow' }).click({ noWaitAfter: true });
    await page.getByText(STAND_IN_ACCOUNT).waitFor();
}
