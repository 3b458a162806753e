import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

export const classProvider: CalendarItemProvider = { tables: [], listItems: async () => [] };
