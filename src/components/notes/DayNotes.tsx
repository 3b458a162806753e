import type { Day } from '@/schemas/fields';

export function DayNotes(props: { day: Day }) {
    return null;
}
