// These functions also run on the UI thread, so each is a worklet and is declared before its callers.
import { MAX_PRESSURE, type Stroke, VALUES_PER_POINT } from '@/schemas/ink/inkDocument';

/** The part of Skia's path builder that an outline needs. */
export interface PathSink {
    moveTo: (x: number, y: number) => unknown;
    lineTo: (x: number, y: number) => unknown;
    quadTo: (controlX: number, controlY: number, x: number, y: number) => unknown;
    cubicTo: (firstX: number, firstY: number, secondX: number, secondY: number, x: number, y: number) => unknown;
    close: () => unknown;
}

/** A cubic curve approximates a semicircle when its control points are this many radii from the diameter. */
const SEMICIRCLE_CONTROL_RATIO = 4 / 3;

interface Disc {
    x: number;
    y: number;
    radius: number;
}

/** A point on the side of a stroke, with the direction of travel scaled to the stroke's radius there. */
interface EdgePoint {
    x: number;
    y: number;
    tangentX: number;
    tangentY: number;
}

function listDiscs({ tool, width, points }: Stroke): Disc[] {
    'worklet';
    const discs: Disc[] = [];
    for (let index = 0; index < points.length; index += VALUES_PER_POINT) {
        const widthRatio = tool === 'pen' ? 0.4 + (1.2 * (points[index + 2] ?? 0)) / MAX_PRESSURE : 1;
        discs.push({ x: points[index] ?? 0, y: points[index + 1] ?? 0, radius: (width * widthRatio) / 2 });
    }
    return discs;
}

/** Splits at each turn of 90 degrees or more, where a single outline would pinch. Both parts keep the corner. */
function splitAtCorners(discs: Disc[]): Disc[][] {
    'worklet';
    const parts: Disc[][] = [];
    let startIndex = 0;
    discs.forEach(({ x, y }, index) => {
        const previous = discs[index - 1];
        const next = discs[index + 1];
        if (!next || (previous && (x - previous.x) * (next.x - x) + (y - previous.y) * (next.y - y) <= 0)) {
            parts.push(discs.slice(startIndex, index + 1));
            startIndex = index;
        }
    });
    return parts;
}

/** Returns one side of `discs` in drawing order. `direction` is 1 from the first disc to the last, and -1 back. */
function listEdgePoints(discs: Disc[], direction: 1 | -1): EdgePoint[] {
    'worklet';
    const edgePoints = discs.map((disc, index) => {
        const previous = discs[index - 1] ?? disc;
        const next = discs[index + 1] ?? disc;
        const deltaY = next.y - previous.y;
        // A dot has no direction of its own.
        const deltaX = next.x === previous.x && deltaY === 0 ? 1 : next.x - previous.x;
        const scale = (direction * disc.radius) / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
        const tangentX = deltaX * scale;
        const tangentY = deltaY * scale;
        return { x: disc.x + tangentY, y: disc.y - tangentX, tangentX, tangentY };
    });
    return direction === 1 ? edgePoints : edgePoints.reverse();
}

/** Appends a smooth curve along `edge`, and then the round cap that leads to the start of `oppositeEdge`. */
function appendEdge(path: PathSink, edge: EdgePoint[], oppositeEdge: EdgePoint[]): void {
    'worklet';
    edge.forEach((point, index) => {
        const { x, y } = point;
        const previous = edge[index - 1];
        const next = edge[index + 1];
        if (previous && next && index % 2 === 1) {
            // One curve through three points halves the calls into Skia, which dominate the time to load a page.
            path.quadTo(2 * x - (previous.x + next.x) / 2, 2 * y - (previous.y + next.y) / 2, next.x, next.y);
        }
        if (next) {
            return;
        }
        const end = oppositeEdge[0] ?? point;
        const offsetX = point.tangentX * SEMICIRCLE_CONTROL_RATIO;
        const offsetY = point.tangentY * SEMICIRCLE_CONTROL_RATIO;
        path.lineTo(x, y);
        path.cubicTo(x + offsetX, y + offsetY, end.x + offsetX, end.y + offsetY, end.x, end.y);
    });
}

/** Adds the closed contours that, filled with the non-zero rule, draw `stroke` at the width of its pressure. */
export function appendStrokeOutline(path: PathSink, stroke: Stroke): void {
    'worklet';
    for (const discs of splitAtCorners(listDiscs(stroke))) {
        const forwardEdge = listEdgePoints(discs, 1);
        const backwardEdge = listEdgePoints(discs, -1);
        path.moveTo(forwardEdge[0]?.x ?? 0, forwardEdge[0]?.y ?? 0);
        appendEdge(path, forwardEdge, backwardEdge);
        appendEdge(path, backwardEdge, forwardEdge);
        path.close();
    }
}
