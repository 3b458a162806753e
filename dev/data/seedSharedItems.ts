import type { Transaction } from '@/database/Database';
import { createEvent } from '@/database/events/eventRepository';
import { timetableTable } from '@/database/school/schoolTables';
import { addDays } from '@/domain/dates/days';
import { convertEpochToLocal } from '@/domain/dates/timeZones';
import type { SharedItemKey } from '@protocol/sharing';

import { createRandom } from './createRandom';
import { schoolSeeder } from './schoolSeeder';

const TIME_ZONE = 'UTC';

/** Adds a weekly event and the sample timetable, and returns their keys. */
export async function seedSharedItems(transaction: Transaction): Promise<SharedItemKey[]> {
    const today = convertEpochToLocal(transaction.currentTime, TIME_ZONE).day;
    const eventId = transaction.generateId();
    const event = {
        title: 'Climbing',
        allDay: false,
        start: `${addDays(today, 1)}T18:30:00.000Z`,
        end: `${addDays(today, 1)}T20:00:00.000Z`,
        timeZone: TIME_ZONE,
        categoryId: null,
        location: 'Sports centre',
        notes: 'Shoes can be hired at the desk.',
        repeatRule: 'FREQ=WEEKLY',
        alerts: []
    };
    await createEvent(transaction, event, eventId);
    await schoolSeeder.seedSample({ transaction, today, timeZone: TIME_ZONE, random: createRandom(1) });
    const timetables = await transaction.orm.select().from(timetableTable).limit(1);
    return [
        { itemType: 'event', itemId: eventId },
        ...timetables.map(({ id }): SharedItemKey => ({ itemType: 'timetable', itemId: id }))
    ];
}
