import type { QuickAddTarget } from '@/hooks/calendar/QuickAddTarget';

export function useReminderQuickAdd(): QuickAddTarget {
    return { addEntry: async () => false, openEditor: () => undefined };
}
