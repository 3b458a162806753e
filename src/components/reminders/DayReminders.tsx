import type { Day } from '@/schemas/fields';

export function DayReminders(props: { day: Day }) {
    return null;
}
