import type { CalendarItemProvider } from '@/services/calendar/CalendarItemProvider';

export const examProvider: CalendarItemProvider = { tables: [], listItems: async () => [] };
