import { DAY_MS } from '@/constants/time';
import type { Instant } from '@/schemas/fields';

export const TRASH_RETENTION_DAYS = 30;

export function countDaysUntilPurge(trashedAt: Instant, currentTime: number): number {
    return Math.max(1, Math.ceil(TRASH_RETENTION_DAYS - (currentTime - Date.parse(trashedAt)) / DAY_MS));
}
