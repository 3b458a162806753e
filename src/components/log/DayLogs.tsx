import type { Day } from '@/schemas/fields';

export function DayLogs(props: { day: Day }) {
    return null;
}
