import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

export const anniversaryProvider: CalendarItemProvider = { tables: [], listItems: async () => [] };
