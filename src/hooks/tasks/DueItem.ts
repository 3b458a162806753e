import type { Day } from '@/schemas/fields';

/** An assignment or a reminder, as it is listed among tasks. */
export interface DueItem {
    key: string;
    title: string;
    subtitle?: string;
    /** The group that lists the item; a day before today means Overdue. */
    day: Day;
    isDone: boolean;
    color: string;
    tag?: string;
    onToggle: () => void;
    onOpen: () => void;
}
