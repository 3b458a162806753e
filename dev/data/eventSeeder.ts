import { saveRecords } from '@/database/records/recordWrites';
import { addDays } from '@/domain/dates/days';
import { convertMinutesToTime } from '@/domain/dates/times';
import { buildNewEventDraft } from '@/domain/events/eventFields';
import { type DefaultCategoryKey, getDefaultCategoryId } from '@/domain/settings/defaultCategories';
import type { LocalEvent } from '@/schemas/events/event';
import type { Day, Time } from '@/schemas/fields';

import { distributeOverDays, type SeedContext, type Seeder } from './Seeder';

const TEN_YEAR_EVENT_COUNT = 20_000;

interface SampleEvent extends Partial<Pick<LocalEvent, 'location' | 'notes' | 'repeatRule' | 'alerts'>> {
    title: string;
    category: DefaultCategoryKey;
    times?: [Time, Time];
    dayCount?: number;
}

/** Each entry starts with its distance from today in days. */
const sampleEvents: [number, SampleEvent][] = [
    [-10, { title: 'Stand-up', category: 'work', times: ['09:15', '09:45'], repeatRule: 'FREQ=WEEKLY' }],
    [-9, { title: 'Gym', category: 'health', times: ['18:00', '19:00'], repeatRule: 'FREQ=WEEKLY' }],
    [-8, { title: 'Review', category: 'work', times: ['14:00', '15:30'] }],
    [-8, { title: 'Dinner', category: 'personal', times: ['19:30', '21:30'] }],
    [-6, { title: 'Dentist', category: 'health', times: ['08:30', '09:15'], location: 'Mill Road surgery' }],
    [-5, { title: 'Market', category: 'personal', times: ['10:00', '12:00'] }],
    [-2, { title: 'Study group', category: 'school', times: ['16:00', '17:30'], location: 'Library' }],
    [
        0,
        {
            title: 'Design review',
            category: 'work',
            times: ['10:00', '11:00'],
            location: 'Room 4',
            notes: 'Bring the two header options and last week’s numbers.',
            alerts: [10]
        }
    ],
    [0, { title: 'Lunch', category: 'personal', times: ['12:30', '13:30'], location: 'Corner café' }],
    [0, { title: 'Yoga', category: 'health', times: ['18:30', '19:30'] }],
    [1, { title: 'Essay clinic', category: 'school', times: ['15:00', '16:00'] }],
    [3, { title: 'Birthday', category: 'personal', repeatRule: 'FREQ=YEARLY' }],
    [6, { title: 'Planning', category: 'work', times: ['09:00', '11:00'] }],
    [6, { title: 'Call the bank', category: 'personal', times: ['10:30', '11:00'] }],
    [6, { title: 'Lab', category: 'school', times: ['13:00', '15:00'] }],
    [6, { title: 'Physio', category: 'health', times: ['16:00', '16:45'] }],
    [6, { title: 'Cinema', category: 'personal', times: ['20:00', '22:15'] }],
    [8, { title: 'Ski weekend', category: 'health', dayCount: 3, location: 'Mountain hut' }],
    [14, { title: 'Demo', category: 'work', times: ['11:00', '12:00'] }],
    [16, { title: 'Concert', category: 'personal', times: ['20:00', '23:00'], location: 'Town hall' }]
];

function buildEvent(
    { transaction, today, timeZone }: SeedContext,
    startDay: Day,
    { category, times, dayCount = 1, ...fields }: SampleEvent
): LocalEvent {
    const prefill = {
        startDay,
        endDay: addDays(startDay, dayCount - 1),
        startTime: times?.[0],
        endTime: times?.[1],
        categoryId: getDefaultCategoryId('event', category)
    };
    const draft = buildNewEventDraft(prefill, { today, time: '00:00', timeZone });
    return { ...draft, ...fields, id: transaction.generateId(), extraStarts: [], exceptions: [], externalId: null };
}

export const eventSeeder: Seeder = {
    seedSample(context) {
        const events = sampleEvents.map(([offset, sample]) =>
            buildEvent(context, addDays(context.today, offset), sample)
        );
        return saveRecords(context.transaction, 'event', events);
    },
    seedHistory(context, days) {
        const { random, transaction } = context;
        const events = distributeOverDays(days, TEN_YEAR_EVENT_COUNT).map((day) => {
            const [, { title, category, location = '' }] = random.pickItem(sampleEvents);
            const startMinute = random.pickInteger(14, 42) * 30;
            const times: [Time, Time] = [convertMinutesToTime(startMinute), convertMinutesToTime(startMinute + 60)];
            const timing = random.pickBoolean(0.02) ? { dayCount: random.pickInteger(1, 6) } : { times };
            return buildEvent(context, day, { title, category, location, ...timing });
        });
        return saveRecords(transaction, 'event', events);
    }
};
