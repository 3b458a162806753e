import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEmptyDiaryEntry } from '@/schemas/diary/diaryEntry';

import { sendSignInCode } from '../../server/services/accountService';
import { buildTask } from '../support/builders';
import { createTestServer, type TestServer } from '../support/createTestServer';
import { enterText, pressButton, pressControl } from '../support/interactions';
import type { TestRecords } from '../support/openTestDatabase';
import { renderApp, restartApp } from '../support/renderApp';
import { startTestDevice } from '../support/startTestDevice';

const EMAIL = 'owner@example.com';

async function openSignIn() {
    const server = await createTestServer();
    const { platform } = await renderApp({ platform: server.connectDevice(), path: '/settings' });
    await pressButton(/^Sign in to sync and share/);
    return { server, platform };
}

async function submitEmail(email = EMAIL) {
    await enterText('Email', email);
    await pressButton('Send code');
}

async function submitMailedCode({ mailbox }: TestServer, email = EMAIL) {
    await screen.findByLabelText('Sign-in code');
    await enterText('Sign-in code', mailbox.readSignInCode(email));
}

async function openSyncedSettings(records?: TestRecords) {
    const server = await createTestServer();
    const { platform } = await renderApp({ platform: await server.createSignedInDevice(), records, path: '/settings' });
    await screen.findByText('Everything is synced');
    return { server, platform };
}

async function signOut() {
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await screen.findByText('Signed out');
}

describe('signing in', () => {
    it('takes an email, a code and a name, and then syncs', async () => {
        const { server } = await openSignIn();

        await submitEmail();
        await submitMailedCode(server);
        await enterText('Display name', 'Owner');
        await pressButton('Finish');

        expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    });

    it('accepts a pasted code with spaces, and asks a known account for no name', async () => {
        const { server } = await openSignIn();
        await server.createCredentials('Owner');
        await submitEmail();
        await screen.findByLabelText('Sign-in code');

        await enterText('Sign-in code', server.mailbox.readSignInCode(EMAIL).replace(/\d{4}/g, ' $& '));

        expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    });

    it('refuses an invalid email', async () => {
        await openSignIn();

        await submitEmail('owner@');

        expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
    });

    it('says when the server is unreachable', async () => {
        const { platform } = await openSignIn();
        platform.network.setOnline(false);

        await submitEmail();

        expect(await screen.findByText(/^Fernday cannot be reached/)).toBeOnTheScreen();
    });

    it('says when there were too many attempts', async () => {
        const { server } = await openSignIn();
        await Promise.all(Array.from({ length: 5 }, () => sendSignInCode(server.context, EMAIL)));

        await submitEmail();

        expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    });

    it('says when the code is wrong', async () => {
        await openSignIn();
        await submitEmail();

        await enterText('Sign-in code', '00000000');

        expect(await screen.findByText(/^That code is not right/)).toBeOnTheScreen();
    });

    it('starts a new code when the user types after a wrong one', async () => {
        await openSignIn();
        await submitEmail();
        await enterText('Sign-in code', '00000000');
        await screen.findByText(/^That code is not right/);

        await enterText('Sign-in code', '000000007');

        expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
    });

    it('says when the code has expired', async () => {
        const { server } = await openSignIn();
        await submitEmail();
        await screen.findByLabelText('Sign-in code');
        server.clock.setClock({ currentTime: '09:52' });

        await submitMailedCode(server);

        expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
    });

    it('offers no new code during the countdown', async () => {
        await openSignIn();

        await submitEmail();

        expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
    });

    it('sends a new code after the countdown', async () => {
        const { server, platform } = await openSignIn();
        await submitEmail();
        await screen.findByLabelText('Sign-in code');

        platform.clock.setClock({ currentTime: '09:42' });
        await pressButton('Send a new code');

        await waitFor(() => expect(server.mailbox.mails).toHaveLength(2));
    });

    it("asks before one account's data meets another account", async () => {
        const { server } = await openSyncedSettings();
        await server.createCredentials('Other');
        await signOut();

        await pressButton(/^Sign in to sync and share/);
        await submitEmail('other@example.com');
        await submitMailedCode(server, 'other@example.com');

        expect(await screen.findByText('This device holds another account’s planner')).toBeOnTheScreen();
    });
});

describe('sync status', () => {
    it('says that sync is unavailable in a build without a server', async () => {
        await renderApp({ path: '/settings' });

        expect(await screen.findByText('Sync is not available')).toBeOnTheScreen();
    });

    it('counts the changes that wait while offline', async () => {
        const { platform } = await openSyncedSettings();
        await screen.unmountAsync();
        platform.network.setOnline(false);

        await renderApp({ platform, records: { task: [buildTask(), buildTask()] }, path: '/settings' });

        expect(await screen.findByText('You are offline')).toBeOnTheScreen();
        expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
    });

    it('asks to sign in again, with the email filled in, when the token is gone', async () => {
        const { platform } = await openSyncedSettings();
        await platform.tokenStore.deleteToken('session');
        await restartApp(platform, '/settings');

        await pressButton(/^Sign in again/);

        expect(await screen.findByDisplayValue(EMAIL)).toBeOnTheScreen();
    });

    it('lists a rejected record with its reason', async () => {
        const { server, platform } = await openSyncedSettings();
        await screen.unmountAsync();
        server.context.storageLimitBytes = 0;
        await renderApp({ platform, records: { task: [buildTask({ title: 'Pay rent' })] }, path: '/settings' });

        await pressButton(/^Some items did not sync/);

        expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
        expect(screen.getByText(/^Your account is full/)).toBeOnTheScreen();
    });

    it('lists a rejected photo with its day', async () => {
        const { server, platform } = await openSyncedSettings();
        await screen.unmountAsync();
        server.context.storageLimitBytes = 0;
        await renderApp({ platform, path: '/photos' });
        platform.photoPicker.pickFromLibrary.mockResolvedValue([
            { readJpeg: async () => new Uint8Array([0xff, 0xd8]) }
        ]);
        await pressButton('Add photos');
        await pressButton('Choose photos');
        await screen.findByLabelText(/Photo, Thu 14 Jan/);
        await screen.unmountAsync();
        await renderApp({ platform, path: '/settings' });

        await pressButton(/^Some items did not sync/);

        expect(await screen.findByText('Photo')).toBeOnTheScreen();
        expect(screen.getByText('Thursday 14 January')).toBeOnTheScreen();
    });

    it("shows another device's diary text in an open editor on entering the foreground", async () => {
        const server = await createTestServer();
        const tablet = await startTestDevice(await server.createSignedInDevice());
        const { platform } = await renderApp({
            platform: await server.createSignedInDevice(),
            path: '/day/2027-01-14'
        });
        await screen.findByLabelText('Diary entry');
        await tablet.saveRecords('diaryEntry', [{ ...buildEmptyDiaryEntry('2027-01-14'), text: 'First snow' }]);
        await tablet.syncNow();

        await act(async () => platform.lifecycle.setForeground(true));

        expect(await screen.findByDisplayValue('First snow')).toBeOnTheScreen();
    });
});

describe('the account', () => {
    it('can be renamed', async () => {
        await openSyncedSettings();
        await pressButton(/^Everything is synced/);

        await pressButton('Change your name');
        await enterText('Display name', 'New name');
        await pressButton('Save');

        expect(await screen.findByText('New name')).toBeOnTheScreen();
    });

    it('leaves the planner on the device after signing out', async () => {
        await openSyncedSettings({ task: [buildTask({ title: 'Pay rent' })] });

        await signOut();
        await pressButton('Back');
        await pressControl('tab', 'Tasks');

        expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
    });

    it('is not deleted while the server is unreachable', async () => {
        const { platform } = await openSyncedSettings();
        platform.network.setOnline(false);

        await pressButton('Delete sharing account');
        await pressButton('Delete account');

        expect(await screen.findByText(/^Fernday cannot be reached/)).toBeOnTheScreen();
        expect(screen.getByText('Sign out')).toBeOnTheScreen();
    });
});
