import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { editEvent } from '@/database/events/eventRepository';
import { listConnections } from '@/database/sharing/connectionRepository';
import { listReceivedEvents, listReceivedTimetables } from '@/database/sharing/receivedShareRepository';
import { listSharedItems } from '@/database/sharing/sharedItemRepository';
import { buildEventPayload } from '@/domain/sharing/sharePayloads';
import { listCalendarItems } from '@/services/calendar/calendarItems';
import { putShare } from '@/services/sharing/sharingApi';
import { deriveShareId } from '@protocol/sharing';

import { buildEvent } from '../../support/builders';
import { connectAccounts } from '../../support/connectAccounts';
import { buildAssignment, buildAttendance, buildPeriod, buildTimetable } from '../../support/schoolBuilders';
import { startTestDevice, syncDevices, type TestDevice } from '../../support/startTestDevice';

const event = buildEvent({ title: 'Dinner', alerts: [10], categoryId: randomUUID() });
const timetable = buildTimetable();
const period = buildPeriod({ subject: 'Physics' });

async function startDevices() {
    const setup = await connectAccounts();
    const phone = await startTestDevice(await setup.server.createSignedInDevice('Owner'));
    const peerPhone = await startTestDevice(await setup.server.createSignedInDevice('Peer'));
    const startTablet = async () => startTestDevice(await setup.server.createSignedInDevice('Owner'));
    await phone.saveRecords('event', [event]);
    await phone.saveRecords('timetable', [timetable]);
    await phone.saveRecords('period', [period]);
    return { ...setup, phone, peerPhone, startTablet };
}

async function startWithSharedEvent() {
    const setup = await startDevices();
    await setup.shareItem(setup.phone, 'event', event.id);
    await setup.peerPhone.syncNow();
    return setup;
}

async function listReceivedTitles({ database }: TestDevice): Promise<string[]> {
    return (await database.runQuery(listReceivedEvents)).map((received) => received.event.title).sort();
}

describe('a shared event', () => {
    it("is in the recipient's calendar with the owner's name, in the recipient's time zone", async () => {
        const { peerPhone } = await startWithSharedEvent();
        const filter = { timeZone: 'Pacific/Kiritimati', hiddenCategoryNames: [], hiddenCalendarIds: [] };

        const items = await peerPhone.database.runQuery((orm) =>
            listCalendarItems(orm, { firstDay: '2027-01-15', lastDay: '2027-01-15' }, filter, 'events')
        );

        expect(items).toMatchObject([{ title: 'Dinner', subtitle: 'Owner', startMinute: 0 }]);
    });

    it('carries neither its category nor its alerts', async () => {
        const { listServerShares } = await startWithSharedEvent();

        expect((await listServerShares())[0]?.payloadJson).not.toMatch(/categoryId|alerts/);
    });

    it("follows an edit on another of the owner's devices", async () => {
        const { startTablet, peerPhone } = await startWithSharedEvent();
        const tablet = await startTablet();

        await tablet.saveRecords('event', [{ ...event, title: 'Lunch' }]);
        await syncDevices(tablet, peerPhone);

        expect(await listReceivedTitles(peerPhone)).toEqual(['Lunch']);
    });

    it('is not set back by a device that is behind', async () => {
        const { phone, startTablet, peerPhone } = await startWithSharedEvent();
        const tablet = await startTablet();
        await phone.saveRecords('event', [{ ...event, title: 'Lunch' }]);
        await phone.syncNow();

        tablet.sharing.refreshNow();
        await tablet.sync.jobQueue.waitUntilIdle();
        await peerPhone.syncNow();

        expect(await listReceivedTitles(peerPhone)).toEqual(['Lunch']);
    });

    it('is not revoked by a device that has not received the event', async () => {
        const { phone, startTablet, shareItem, listServerShares } = await startDevices();
        const tablet = await startTablet();
        await shareItem(phone, 'event', event.id);

        tablet.sharing.refreshNow();
        await tablet.sync.jobQueue.waitUntilIdle();

        expect(await listServerShares()).toHaveLength(1);
    });

    it('disappears when it is deleted', async () => {
        const { phone, peerPhone } = await startWithSharedEvent();

        await phone.deleteRecord('event', event.id);
        await syncDevices(phone, peerPhone);

        expect(await listReceivedTitles(peerPhone)).toEqual([]);
    });

    it('returns when a deletion that has synced is undone', async () => {
        const { phone, peerPhone } = await startWithSharedEvent();
        await phone.deleteRecord('event', event.id);
        await phone.syncNow();

        await phone.saveRecords('event', [event]);
        await syncDevices(phone, peerPhone);

        expect(await listReceivedTitles(peerPhone)).toEqual(['Dinner']);
    });

    it('stays revoked when another device edits the event', async () => {
        const { phone, startTablet, shareItem, listServerShares } = await startWithSharedEvent();
        const tablet = await startTablet();
        await shareItem(phone, 'event', event.id, []);

        await tablet.saveRecords('event', [{ ...event, title: 'Lunch' }]);
        await tablet.syncNow();

        expect(await listServerShares()).toEqual([]);
    });

    it('is sent after a restart when it was shared offline', async () => {
        const { phone, shareItem, listServerShares } = await startDevices();
        phone.platform.network.setOnline(false);
        await shareItem(phone, 'event', event.id);
        phone.stopDevice();

        phone.platform.network.setOnline(true);
        await startTestDevice(phone.platform);

        expect(await listServerShares()).toHaveLength(1);
    });

    it('passes its recipients on to the second half of a split series', async () => {
        const { phone, peerPhone } = await startWithSharedEvent();
        await phone.saveRecords('event', [{ ...event, repeatRule: 'FREQ=WEEKLY' }]);
        const edit = { originalStart: '2027-01-21T10:00:00.000Z', changes: { title: 'Late dinner' } };

        await phone.database.runTransaction((transaction) =>
            editEvent(transaction, event, { ...edit, scope: 'following' })
        );
        await syncDevices(phone, peerPhone);

        expect(await listReceivedTitles(peerPhone)).toEqual(['Dinner', 'Late dinner']);
    });

    async function shareOversizedEvent() {
        const { phone, shareItem, listServerShares } = await startDevices();
        const override = { ...event, notes: 'x'.repeat(200_000) };
        await phone.saveRecords('event', [
            { ...event, exceptions: times(6, () => ({ originalStart: event.start, override })) }
        ]);
        await shareItem(phone, 'event', event.id);
        return { phone, listServerShares };
    }

    it('is marked as rejected while it is too large', async () => {
        const { phone } = await shareOversizedEvent();

        expect(await phone.database.runQuery(listSharedItems)).toMatchObject([{ isRejected: true }]);
    });

    it('is sent once it is no longer too large', async () => {
        const { phone, listServerShares } = await shareOversizedEvent();

        await phone.saveRecords('event', [event]);
        await phone.syncNow();

        expect(await listServerShares()).toHaveLength(1);
    });

    it('stays with a recipient who is offline', async () => {
        const { peerPhone } = await startWithSharedEvent();

        peerPhone.platform.network.setOnline(false);
        peerPhone.sharing.refreshNow();
        await peerPhone.syncNow();

        expect(await listReceivedTitles(peerPhone)).toEqual(['Dinner']);
    });

    it("leaves the recipient's device on signing out", async () => {
        const { peerPhone } = await startWithSharedEvent();

        await peerPhone.sync.account.signOut();

        expect(await peerPhone.platform.sqlConnection.executeStatement('SELECT id FROM received_events', [])).toEqual(
            []
        );
    });

    it('is no longer listed as shared once the recipient removes the connection', async () => {
        const { phone, peerPhone } = await startWithSharedEvent();

        await Promise.all((await peerPhone.database.runQuery(listConnections)).map(peerPhone.sharing.removeConnection));
        await phone.syncNow();

        expect(await phone.database.runQuery(listSharedItems)).toEqual([]);
    });

    it('stays on the device, unshared, when the account is deleted', async () => {
        const { phone } = await startWithSharedEvent();

        await phone.sync.account.deleteAccount();

        expect(await phone.platform.sqlConnection.executeStatement('SELECT id FROM sent_shares', [])).toEqual([]);
        expect(await phone.listRecords('event')).toEqual([event]);
    });
});

describe('a shared timetable', () => {
    it('carries periods but no attendance or assignments', async () => {
        const { phone, shareItem, listServerShares } = await startDevices();
        await phone.saveRecords('attendance', [buildAttendance(period, '2027-01-11', 'absent')]);
        await phone.saveRecords('assignment', [buildAssignment(period)]);

        await shareItem(phone, 'timetable', timetable.id);

        expect(JSON.parse((await listServerShares())[0]?.payloadJson ?? '')).toEqual({ timetable, periods: [period] });
    });

    it('follows the deletion of a period', async () => {
        const { phone, peerPhone, shareItem } = await startDevices();
        await shareItem(phone, 'timetable', timetable.id);

        await phone.deleteRecord('period', period.id);
        await syncDevices(phone, peerPhone);

        expect(await peerPhone.database.runQuery(listReceivedTimetables)).toMatchObject([{ periods: [] }]);
    });
});

describe('a malformed payload', () => {
    const eventPayload = buildEventPayload(buildEvent());

    it.each([
        ['an empty event', 'event', {}],
        ['an end before the start', 'event', { ...eventPayload, end: '2020-01-01T00:00:00.000Z' }],
        ['an unknown time zone', 'event', { ...eventPayload, timeZone: 'Mars/Olympus' }],
        ['an invalid rule', 'event', { ...eventPayload, repeatRule: 'FREQ=SOMETIMES' }],
        ['a rule that repeats every second', 'event', { ...eventPayload, repeatRule: 'FREQ=SECONDLY' }],
        [
            'a series of century-long occurrences',
            'event',
            { ...eventPayload, repeatRule: 'FREQ=DAILY', end: '2127-01-01T00:00:00.000Z' }
        ],
        ['a timetable without periods', 'timetable', { timetable }],
        [
            'a timetable with a million rows',
            'timetable',
            { timetable: { ...timetable, periodsPerDay: 1e6 }, periods: [] }
        ]
    ] as const)('is ignored, and hides nothing else: %s', async (_description, itemType, payload) => {
        const { owner, peer, phone, peerPhone } = await startWithSharedEvent();
        const request = { itemType, itemId: randomUUID(), peerId: peer.userId, payload, updatedAt: 1 };
        await putShare(
            phone.sync.session.getActiveSession().api,
            deriveShareId(owner.userId, request, peer.userId),
            request
        );

        await peerPhone.syncNow();

        expect(peerPhone.sharing.refreshStore.getState().outcome).toBe('succeeded');
        expect(await listReceivedTitles(peerPhone)).toEqual(['Dinner']);
        expect(await peerPhone.database.runQuery(listReceivedTimetables)).toEqual([]);
    });
});
