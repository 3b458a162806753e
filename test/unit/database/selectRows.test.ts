import { eq, getTableColumns } from 'drizzle-orm';

import { eventTable } from '@/database/events/eventTable';
import { selectRows } from '@/database/selectRows';
import type { LocalEvent } from '@/schemas/events/event';

import { buildEvent } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

async function selectEventsByTitle(events: LocalEvent[], title: string) {
    const database = await openTestDatabase({ event: events });
    return database.runQuery((orm) =>
        selectRows(orm, eventTable, getTableColumns(eventTable), eq(eventTable.title, title))
    );
}

describe('selectRows', () => {
    it.each<[string, Partial<LocalEvent>]>([
        ['false', { allDay: false }],
        ['true', { allDay: true, start: '2027-01-14', end: '2027-01-15' }],
        ['null', { repeatRule: null }],
        ['a JSON column', { alerts: [10, -540] }],
        ['text that is valid JSON', { notes: '{"alerts": [1]}' }],
        ['text with escapes and emoji', { notes: 'C:\\notes "a" \'b\'\n\t\u0001 สวัสดี 🌿' }]
    ])('returns %s as it was saved', async (_description, fields) => {
        const event = buildEvent(fields);

        expect(await selectEventsByTitle([event], event.title)).toMatchObject([fields]);
    });

    it('returns an empty array when no row matches', async () => {
        expect(await selectEventsByTitle([buildEvent({ title: 'Dentist' })], 'Haircut')).toEqual([]);
    });
});
