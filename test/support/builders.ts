import { randomUUID } from 'node:crypto';

import type { LocalEvent } from '@/schemas/events/event';
import type { Task } from '@/schemas/tasks/task';

export function buildTask(fields: Partial<Task> = {}): Task {
    return {
        id: randomUUID(),
        title: 'Pay rent',
        day: '2027-01-14',
        order: 0,
        done: false,
        doneAt: null,
        categoryId: null,
        note: '',
        ...fields
    };
}

export function buildEvent(fields: Partial<LocalEvent> = {}): LocalEvent {
    return {
        id: randomUUID(),
        title: 'Design review',
        allDay: false,
        start: '2027-01-14T10:00:00.000Z',
        end: '2027-01-14T11:00:00.000Z',
        timeZone: 'Europe/London',
        categoryId: null,
        location: '',
        notes: '',
        repeatRule: null,
        extraStarts: [],
        exceptions: [],
        alerts: [],
        externalId: null,
        ...fields
    };
}
