import round from 'lodash/round';

import { buildLinePath, type ChartSize } from './chartLayout';

/** Keeps the stroke inside the drawing. */
const INSET = 2;

/** Maps the lowest of `values` to 0 and the highest to 1. Equal values all become 0.5. */
export function scaleToUnitRange(values: number[]): number[] {
    const minimum = Math.min(...values);
    const spread = Math.max(...values) - minimum;
    return values.map((value) => (spread === 0 ? 0.5 : round((value - minimum) / spread, 2)));
}

/** Returns SVG path data that spreads at least two `values` evenly over `size`. */
export function buildSparklinePath(values: number[], { width, height }: ChartSize): string {
    const points = scaleToUnitRange(values).map((value, index) => ({
        x: INSET + (index * (width - 2 * INSET)) / (values.length - 1),
        y: INSET + (1 - value) * (height - 2 * INSET)
    }));
    return buildLinePath(points);
}
