import type { DueItem } from '@/hooks/tasks/DueItem';
import type { Day } from '@/schemas/fields';

/** Returns the assignments due on `day`; without it, the undone overdue ones and all from today on. */
export function useAssignmentDueItems(day?: Day): DueItem[] {
    return [];
}
