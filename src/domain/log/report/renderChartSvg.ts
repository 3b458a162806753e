import { formatDate } from '../../dates/dateLabels';
import type { DayRange } from '../../dates/days';
import type { Metric } from '../Metric';
import { buildLinePath, layOutChart, listAxisDays, MAX_DOTTED_SAMPLE_COUNT } from '../chartLayout';
import type { Sample } from '../statistics';

const PLOT_SIZE = { width: 640, height: 180 };
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 20;
const AXIS_LABEL_COUNT = 5;

/** Returns an inline SVG line chart. `samples` must not be empty. */
export function renderChartSvg(samples: Sample[], dayRange: DayRange, metric: Metric): string {
    const { width, height, ticks, lines } = layOutChart(samples, dayRange, metric, PLOT_SIZE);
    const gridLines = ticks.map(
        ({ label, y }) => `<path class="grid" d="M0 ${y}H${width}"/><text x="${width + 8}" y="${y + 4}">${label}</text>`
    );
    const dayLabels = listAxisDays(dayRange, AXIS_LABEL_COUNT).map((day, index, days) => {
        const x = ((index + 0.5) * width) / days.length;
        return `<text x="${x}" y="${height + 14}" text-anchor="middle">${formatDate(day, dayRange.lastDay)}</text>`;
    });
    const series = lines.map((points, index) => {
        const dottedPoints = points.length <= MAX_DOTTED_SAMPLE_COUNT ? points : [];
        const dots = dottedPoints.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="3"/>`);
        return `<g class="series series-${index}"><path d="${buildLinePath(points)}"/>${dots.join('')}</g>`;
    });
    const content = [...gridLines, ...dayLabels, ...series].join('');
    return `<svg viewBox="0 0 ${width + LABEL_WIDTH} ${height + LABEL_HEIGHT}">${content}</svg>`;
}
