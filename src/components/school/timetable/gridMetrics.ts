import { useFontScale } from '@/hooks/ui/useFontScale';
import type { Timetable } from '@/schemas/school/timetable';

export const CELL_GAP = 3;
export const GRID_HEADER_HEIGHT = 28;

const MAX_TALL_ROW_COUNT = 7;

/** Returns the height of one slot, without the gap. It grows with the system font scale. */
export function useRowHeight({ periodsPerDay }: Timetable): number {
    const { compactFontScale } = useFontScale();
    const baseHeight = periodsPerDay > MAX_TALL_ROW_COUNT ? 56 : 68;
    return Math.round(baseHeight * compactFontScale);
}
