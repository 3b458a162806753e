import { screen, waitFor } from '@testing-library/react-native';

import { invitePeer } from '../../server/services/connectionService';
import { buildEvent } from '../support/builders';
import { connectAccounts } from '../support/connectAccounts';
import { createTestServer } from '../support/createTestServer';
import { enterText, pressButton, pressControl, pressDrawerControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { startTestDevice } from '../support/startTestDevice';

const event = buildEvent({ title: 'Dinner' });

/** Opens Connections as "Owner", who is not connected with "Peer". */
async function openConnections({ isInvited = false } = {}) {
    const server = await createTestServer();
    const { account: owner } = await server.createCredentials('Owner');
    const { account: peer } = await server.createCredentials('Peer');
    if (isInvited) {
        await invitePeer(server.context, peer.userId, owner.inviteCode);
    }
    const { platform } = await renderApp({ platform: await server.createSignedInDevice(), path: '/connections' });
    const listPeerConnections = () => server.context.repositories.connections.listConnections(peer.userId);
    return { owner, peer, platform, listPeerConnections };
}

async function submitInviteCode(code: string) {
    await pressButton('Invite by code');
    await enterText('Invite code', code);
    await pressButton('Send invitation');
}

async function openAsOwner(path: string) {
    const setup = await connectAccounts();
    await renderApp({ platform: await setup.server.createSignedInDevice(), records: { event: [event] }, path });
    return setup;
}

async function openWithSharedEvent(displayName: 'Owner' | 'Peer', path?: string) {
    const setup = await connectAccounts();
    const ownerDevice = await startTestDevice(await setup.server.createSignedInDevice());
    await ownerDevice.saveRecords('event', [event]);
    await setup.shareItem(ownerDevice, 'event', event.id);
    return { ...setup, ...(await renderApp({ platform: await setup.server.createSignedInDevice(displayName), path })) };
}

async function choosePeer() {
    await pressButton(/^Share with/);
    await pressControl('checkbox', 'Peer');
    await pressButton('Done');
}

describe('Connections', () => {
    it('offers sign-in while signed out', async () => {
        await renderApp({ platform: (await createTestServer()).connectDevice(), path: '/connections' });

        await pressButton('Sign in');

        expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    });

    it('copies the invite code', async () => {
        const { owner, platform } = await openConnections();

        await pressButton('Copy');

        expect(platform.documentExchange.copiedTexts).toEqual([owner.inviteCode]);
    });

    it('passes the invite code to the share sheet', async () => {
        const { owner, platform } = await openConnections();

        await pressButton('Share');

        expect(platform.documentExchange.sharedTexts).toEqual([expect.stringContaining(owner.inviteCode)]);
    });

    it('lists a sent invitation as pending', async () => {
        const { peer } = await openConnections();

        await submitInviteCode(peer.inviteCode.toLowerCase());

        expect(await screen.findByText('Waiting for them to accept')).toBeOnTheScreen();
    });

    it('says that nobody has an unknown code', async () => {
        await openConnections();

        await submitInviteCode('00000000');

        expect(await screen.findByText(/^Nobody has that code/)).toBeOnTheScreen();
    });

    it("recognises the user's own code", async () => {
        const { owner } = await openConnections();

        await submitInviteCode(owner.inviteCode);

        expect(await screen.findByText(/^That is your own code/)).toBeOnTheScreen();
    });

    it('moves an accepted request to People', async () => {
        await openConnections({ isInvited: true });

        await pressButton('Accept Peer');

        expect(await screen.findByRole('button', { name: 'Remove Peer' })).toBeOnTheScreen();
    });

    it('declines a request', async () => {
        const { listPeerConnections } = await openConnections({ isInvited: true });

        await pressButton('Decline Peer');

        await waitFor(async () => expect(await listPeerConnections()).toEqual([]));
    });

    it('removes a person and what was shared with them', async () => {
        const { listServerShares } = await openWithSharedEvent('Owner', '/connections');

        await pressButton('Remove Peer');
        await pressButton('Remove');

        expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
        expect(await listServerShares()).toEqual([]);
    });

    it('stops sharing an item', async () => {
        const { listServerShares } = await openWithSharedEvent('Owner', '/connections');

        await pressButton(/^Dinner/);
        await pressButton('Stop sharing');

        await waitFor(async () => expect(await listServerShares()).toEqual([]));
    });

    it('keeps showing what was received while offline', async () => {
        const { platform } = await openWithSharedEvent('Peer', '/connections');
        await screen.findByText('Dinner');

        platform.network.setOnline(false);
        await restartApp(platform, '/connections');

        expect(await screen.findByText(/so this may be out of date/)).toBeOnTheScreen();
        expect(await screen.findByText('Dinner')).toBeOnTheScreen();
    });
});

describe('sharing an event', () => {
    it('works from its detail screen', async () => {
        const { listServerShares } = await openAsOwner(`/events/${event.id}`);

        await choosePeer();

        await waitFor(async () => expect(await listServerShares()).toMatchObject([{ itemId: event.id }]));
    });

    it('works from the editor of a new event', async () => {
        const { listServerShares } = await openAsOwner('/events/new?title=Picnic');

        await choosePeer();
        await pressButton('Save');

        await waitFor(async () => expect((await listServerShares())[0]?.payloadJson).toContain('Picnic'));
    });

    it("shows it read-only, with the owner's name, on the recipient's Day page", async () => {
        await openWithSharedEvent('Peer', '/day/2027-01-14');

        await pressButton(/Dinner/);

        expect(await screen.findByText('Only Owner can change this.')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Edit event' })).toBeNull();
    });

    it('lets the recipient hide it from the drawer', async () => {
        await openWithSharedEvent('Peer');
        await screen.findByText('Dinner', { includeHiddenElements: true });

        await pressDrawerControl('Shared with me');

        await waitFor(() => expect(screen.queryAllByText('Dinner', { includeHiddenElements: true }).length).toBe(0));
    });
});
