export const WEEK_NUMBER_WIDTH = 22;
export const MARKER_SIZE = 11;
export const MARKER_GAP = 2;
export const FOOTER_HEIGHT = 20;

export interface MonthMetrics {
    cellWidth: number;
    /** The height above the first lane, which holds the day number. */
    headerHeight: number;
    laneHeight: number;
    laneCount: number;
}

export function calculateMonthMetrics(cellWidth: number, cellHeight: number, fontScale: number): MonthMetrics {
    const headerHeight = 30;
    const laneHeight = Math.round(16 * fontScale);
    const laneCount = Math.max(1, Math.floor((cellHeight - headerHeight - FOOTER_HEIGHT) / laneHeight));
    return { cellWidth, headerHeight, laneHeight, laneCount };
}
