import differenceBy from 'lodash/differenceBy';

import { type Stroke, VALUES_PER_POINT } from '@/schemas/ink/inkDocument';

/** In page units. */
export const ERASER_RADIUS = 140;

export interface PagePoint {
    x: number;
    y: number;
}

function measureDistanceToSegment(point: PagePoint, start: PagePoint, end: PagePoint): number {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const ratio = Math.min(1, Math.max(0, projection));
    return Math.hypot(start.x + ratio * deltaX - point.x, start.y + ratio * deltaY - point.y);
}

function isStrokeTouched({ points, width }: Stroke, from: PagePoint, to: PagePoint, samples: PagePoint[]): boolean {
    const maxDistance = ERASER_RADIUS + width / 2;
    const top = Math.min(from.y, to.y) - maxDistance;
    const bottom = Math.max(from.y, to.y) + maxDistance;
    for (let index = 0; index < points.length; index += VALUES_PER_POINT) {
        const startY = points[index + 1] ?? 0;
        const endY = points[index + 1 + VALUES_PER_POINT] ?? startY;
        // Most segments are on another line of the page, and are rejected without an allocation.
        if ((startY >= top || endY >= top) && (startY <= bottom || endY <= bottom)) {
            const start = { x: points[index] ?? 0, y: startY };
            const end = { x: points[index + VALUES_PER_POINT] ?? start.x, y: endY };
            if (samples.some((sample) => measureDistanceToSegment(sample, start, end) <= maxDistance)) {
                return true;
            }
        }
    }
    return false;
}

/** Returns the strokes that the eraser does not touch as it moves in a line from `from` to `to`. */
export function eraseStrokes(strokes: Stroke[], from: PagePoint, to: PagePoint): Stroke[] {
    const stepCount = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / ERASER_RADIUS));
    const samples = Array.from({ length: stepCount + 1 }, (_, index) => ({
        x: from.x + ((to.x - from.x) * index) / stepCount,
        y: from.y + ((to.y - from.y) * index) / stepCount
    }));
    return strokes.filter((stroke) => !isStrokeTouched(stroke, from, to, samples));
}

/** Appends the `otherStrokes` that `strokes` lacks. Two versions of a page share the strokes of their ancestor. */
export function mergeStrokes(strokes: Stroke[], otherStrokes: Stroke[]): Stroke[] {
    const getKey = ({ tool, color, width, points }: Stroke) => [tool, color, width, points].join();
    return [...strokes, ...differenceBy(otherStrokes, strokes, getKey)];
}
