import { expect } from '@playwright/test';

import { connectGoogle } from '../../dev/browser/connectGoogle';
import { getButton, openApp } from '../../dev/browser/openApp';
import { testWithApi as test } from '../../dev/browser/testWithApi';

test('Google sign-in through the server lasts beyond a restart', async ({ page, api }) => {
    await openApp(page, '/settings');
    await connectGoogle(page, api);

    // June is not cached, so its events need a token from the refresh grant.
    await openApp(page, '/day/2027-06-02');

    await expect(getButton(page, /One-to-one/)).toHaveCount(1);
});
