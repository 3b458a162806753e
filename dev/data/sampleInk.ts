import { palette } from '@/constants/palette';
import { type Brush, PAGE_HEIGHT, PAGE_WIDTH, type Stroke } from '@/schemas/ink/inkDocument';

import type { Random } from './createRandom';

const pen: Brush = { tool: 'pen', color: null, width: 44 };

/** Samples `getPosition` from 0 to 1, pressing hardest in the middle. */
function traceCurve(brush: Brush, pointCount: number, getPosition: (progress: number) => [number, number]): Stroke {
    const points = Array.from({ length: pointCount }, (_, index) => {
        const progress = index / (pointCount - 1);
        return [...getPosition(progress), 30 + 45 * Math.sin(Math.PI * progress)].map(Math.round);
    });
    return { ...brush, points: points.flat() };
}

function traceLine(brush: Brush, startX: number, startY: number, endX: number, endY: number): Stroke {
    return traceCurve(brush, 16, (progress) => [
        startX + (endX - startX) * progress,
        startY + (endY - startY) * progress + 50 * Math.sin(2 * Math.PI * progress)
    ]);
}

/** Two mountains, a ski run and the sun. */
export const sampleSketch: Stroke[] = [
    traceLine(pen, 900, 6800, 3200, 3000),
    traceLine(pen, 3200, 3000, 4600, 5200),
    traceLine(pen, 4600, 5200, 6200, 2200),
    traceLine(pen, 6200, 2200, 9100, 6900),
    traceLine(pen, 700, 7000, 9400, 7000),
    traceCurve(pen, 24, (progress) => [
        5700 + 1100 * progress,
        3100 + 220 * Math.abs(Math.sin(2 * Math.PI * progress))
    ]),
    traceCurve({ ...pen, color: palette.red }, 48, (progress) => [
        6150 + 400 * progress - 190 * Math.sin(6 * Math.PI * progress),
        3500 + 3000 * progress
    ]),
    traceCurve({ ...pen, color: palette.amber }, 32, (progress) => [
        8350 + 480 * Math.sin(2 * Math.PI * progress),
        1650 - 480 * Math.cos(2 * Math.PI * progress)
    ]),
    traceLine({ tool: 'highlighter', color: palette.green, width: 320 }, 5600, 6850, 7500, 6850)
];

/** Returns letter-sized loops of 30 points, which a stylus reports in about a quarter of a second. */
export function generateStrokes(random: Random, strokeCount: number): Stroke[] {
    return Array.from({ length: strokeCount }, () => {
        const x = random.pickInteger(0, PAGE_WIDTH);
        const y = random.pickInteger(0, PAGE_HEIGHT);
        return traceCurve(pen, 30, (progress) => [
            x + 200 * progress + 90 * Math.sin(9 * progress),
            y + 130 * Math.cos(9 * progress)
        ]);
    });
}
