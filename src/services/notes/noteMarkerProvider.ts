import type { DayMarkerProvider } from '@/services/calendar/DayMarkerProvider';

export const noteMarkerProvider: DayMarkerProvider = { tables: [], listMarkers: async () => [] };
