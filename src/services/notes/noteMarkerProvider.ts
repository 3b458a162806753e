import { palette } from '@/constants/palette';
import { listDaysWithNotes } from '@/database/notes/noteRepository';
import { noteTable } from '@/database/notes/noteTable';
import type { DayMarkerProvider } from '@/services/calendar/DayMarkerProvider';

export const noteMarkerProvider: DayMarkerProvider = {
    tables: [noteTable],
    async listMarkers(orm, range) {
        const days = await listDaysWithNotes(orm, range);
        return days.map((day) => ({ day, kind: 'note', color: palette.teal }));
    }
};
