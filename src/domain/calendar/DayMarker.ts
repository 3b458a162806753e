import type { Day } from '@/schemas/fields';
import type { LogType } from '@/schemas/log/logType';

export type WritingMarkerKind = 'diary' | 'page' | 'note' | 'ink';

/** An icon in the last row of a month cell. A day has at most one marker of each kind. */
export interface DayMarker {
    day: Day;
    kind: LogType | WritingMarkerKind;
    /** Null uses the muted text colour. */
    color: string | null;
}

/** Returns at most `capacity` markers, except that the handwriting marker is always included, and last. */
export function selectVisibleMarkers(markers: DayMarker[], capacity: number): DayMarker[] {
    const inkMarkers = markers.filter(({ kind }) => kind === 'ink');
    const otherMarkers = markers.filter(({ kind }) => kind !== 'ink');
    return [...otherMarkers.slice(0, Math.max(0, capacity - inkMarkers.length)), ...inkMarkers];
}
