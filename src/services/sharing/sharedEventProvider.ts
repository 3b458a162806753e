import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

export const sharedEventProvider: CalendarItemProvider = { tables: [], listItems: async () => [] };
