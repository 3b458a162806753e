import {
    type GoogleEvent,
    googleEventSchema,
    readGoogleEvent
} from '@/services/externalCalendars/google/googleEventFormat';

import { buildGoogleEvent } from '../../support/attachGoogleStandIn';

function readNotes(fields: Partial<GoogleEvent>): string {
    return readGoogleEvent(googleEventSchema.parse({ ...buildGoogleEvent(), etag: '"1"', ...fields })).notes;
}

it('converts a description in HTML to text', () => {
    expect(readNotes({ description: '<b>Bring</b> boots &amp; a hat<br>Gate 2' })).toBe('Bring boots & a hat\nGate 2');
});

it('keeps the address of a link', () => {
    expect(readNotes({ description: '<a href="https://example.com/form">Consent form</a>' })).toBe(
        'Consent form [https://example.com/form]'
    );
});

it('leaves angle brackets in plain text', () => {
    expect(readNotes({ description: 'Ask <office@example.com> if x < 3' })).toBe('Ask <office@example.com> if x < 3');
});

it('adds the link of the video call', () => {
    expect(readNotes({ description: 'Weekly', hangoutLink: 'https://meet.example.com/abc' })).toBe(
        'Weekly\n\nhttps://meet.example.com/abc'
    );
});
