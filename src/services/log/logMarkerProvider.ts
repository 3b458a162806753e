import type { DayMarkerProvider } from '@/services/calendar/DayMarkerProvider';

export const logMarkerProvider: DayMarkerProvider = { tables: [], listMarkers: async () => [] };
