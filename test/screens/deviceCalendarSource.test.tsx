// Runs the expo-calendar adapter under both presets, because iOS and Android store events differently.
import { ExpoCalendar, getCalendarPermissions } from 'expo-calendar';
import { deleteEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createDeviceCalendarSource } from '@/platform/calendars/createDeviceCalendarSource';

import { buildEvent } from '../support/builders';
import { buildExternalEvent } from '../support/createFakeCalendarSource';
import { createTestClock } from '../support/createTestPlatform';

jest.mock('expo-calendar', () => ({
    EventStatus: { CANCELED: 'canceled' },
    Frequency: { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly' },
    ExpoCalendar: { get: jest.fn() },
    getCalendarPermissions: jest.fn()
}));
jest.mock('expo-calendar/legacy', () => ({ deleteEventAsync: jest.fn() }));

const source = createDeviceCalendarSource(createTestClock({ timeZone: 'Europe/Berlin' }));
const context = { calendarId: '7', requestId: 'abc123', isRetry: false };
const seriesEvent = buildExternalEvent({ externalId: '42', seriesId: '42' });
const nativeAllDayDates = Platform.select({
    ios: { startDate: '2027-03-09T23:00:00.000Z', endDate: '2027-03-10T22:59:59.000Z', timeZone: 'Europe/Berlin' },
    default: { startDate: '2027-03-10T00:00:00.000Z', endDate: '2027-03-11T00:00:00.000Z', timeZone: 'UTC' }
});

function resolveWith(nativeFunction: unknown, value: object) {
    if (jest.isMockFunction(nativeFunction)) {
        nativeFunction.mockResolvedValue(value);
    }
}

function mockCalendar(instanceFields: object = {}) {
    const followingInstances = { update: jest.fn(), delete: jest.fn() };
    const instance = {
        id: '42',
        title: 'Budget meeting',
        allDay: false,
        startDate: seriesEvent.start,
        endDate: seriesEvent.end,
        recurrenceRule: { frequency: 'weekly' },
        update: jest.fn(),
        delete: jest.fn(),
        getOccurrenceSync: () => followingInstances,
        ...instanceFields
    };
    const calendar = { listEvents: async () => [instance], createEvent: jest.fn(async () => ({ id: '43' })) };
    resolveWith(jest.spyOn(ExpoCalendar, 'get'), calendar);
    resolveWith(getCalendarPermissions, { granted: true });
    return { calendar, instance };
}

beforeEach(() => jest.clearAllMocks());

it('reads an all-day event as its own day only', async () => {
    mockCalendar({ allDay: true, ...nativeAllDayDates });

    const listing = await source?.listEvents('7', { fromMs: 0, toMs: 1 });

    expect(listing?.events).toMatchObject([{ allDay: true, start: '2027-03-10', end: '2027-03-11' }]);
});

it('writes an all-day event in the form of the platform', async () => {
    const { calendar } = mockCalendar();
    const draft = buildEvent({ allDay: true, start: '2027-03-10', end: '2027-03-11' });

    await source?.createEvent({ kind: 'create', draft, movedFrom: null }, context);

    expect(calendar.createEvent).toHaveBeenCalledWith(expect.objectContaining(nativeAllDayDates));
});

it('finds the event of an earlier attempt instead of creating it again', async () => {
    mockCalendar();

    const id = await source?.createEvent(
        { kind: 'create', draft: buildEvent({ title: 'Budget meeting' }), movedFrom: null },
        { ...context, isRetry: true }
    );

    expect(id).toBe('42');
});

it('updates only the changed field', async () => {
    const { instance } = mockCalendar();

    await source?.updateEvent(
        { kind: 'update', event: seriesEvent, changes: { title: 'Review' }, scope: 'all' },
        context
    );

    expect(instance.update).toHaveBeenCalledWith({ title: 'Review' });
});

it('deletes one occurrence through the call that leaves the series intact', async () => {
    const { instance } = mockCalendar();

    await source?.deleteEvent({ kind: 'delete', event: seriesEvent, scope: 'this' }, context);

    expect({ objectCalls: instance.delete.mock.calls, legacyCalls: jest.mocked(deleteEventAsync).mock.calls }).toEqual(
        Platform.select<object>({
            ios: { objectCalls: [[]], legacyCalls: [] },
            default: { objectCalls: [], legacyCalls: [['42', { instanceStartDate: '2027-01-14T10:00:00.000Z' }]] }
        })
    );
});

it('accepts a rule with weekdays on iOS only', () => {
    expect(source?.capabilities.supportsRule('FREQ=WEEKLY;BYDAY=MO,WE')).toBe(Platform.OS === 'ios');
});

it('reports a denied permission as unauthorized', async () => {
    resolveWith(getCalendarPermissions, { granted: false, status: 'denied' });

    await expect(source?.listCalendars()).rejects.toMatchObject({ kind: 'unauthorized' });
});
