import type { DueItem } from '@/hooks/tasks/DueItem';

/** Returns the reminders that the Tasks tab lists under Today or Overdue. */
export function useReminderDueItems(): DueItem[] {
    return [];
}
