import escape from 'lodash/escape';

import { palette } from '@/constants/palette';
import { lightTheme } from '@/constants/theme';
import { dayjs } from '@/lib/dayjs';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import type { Day } from '@/schemas/fields';

import { type DisplayUnits, joinValueParts } from '../Metric';
import { buildSamples, describeLogEntry, formatEntryValue, metrics } from '../logTypeRules';
import { summarizeSamples, summaryFigures } from '../statistics';

import { type HealthReport, listPressureAverages, type ReportType, reportTypes } from './healthReport';
import { renderChartSvg } from './renderChartSvg';

const { colors } = lightTheme;

const STYLES = `
@page { margin: 14mm; }
body { margin: 0; font: 11pt/1.4 -apple-system, Roboto, 'Segoe UI', sans-serif; color: ${colors.text}; }
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 20pt 0 0; font-size: 14pt; color: ${colors.accentText}; break-after: avoid; }
p { margin: 2pt 0 8pt; color: ${colors.textMuted}; }
table { width: 100%; margin: 10pt 0 16pt; border-collapse: collapse; table-layout: fixed; font-size: 10pt; }
tr { break-inside: avoid; }
th, td { padding: 3pt 8pt 3pt 0; border-bottom: 1px solid ${colors.border}; text-align: left; overflow-wrap: anywhere; }
th { border-color: ${colors.text}; }
svg text { font-size: 11px; fill: ${colors.textMuted}; }
.grid { stroke: ${colors.border}; }
.series { color: ${palette.red}; fill: currentColor; }
.series-1 { color: ${palette.blue}; }
.series path { fill: none; stroke: currentColor; stroke-width: 1.5; stroke-linejoin: round; }
`;

/** Every text in the report passes through this function, which escapes it. */
function renderText(tag: string, text: string): string {
    return `<${tag}>${escape(text)}</${tag}>`;
}

function renderTable(headings: string[], rows: string[][]): string {
    const renderRow = (tag: string, cells: string[]) =>
        `<tr>${cells.map((cell) => renderText(tag, cell)).join('')}</tr>`;
    const body = rows.map((cells) => renderRow('td', cells)).join('');
    return `<table><thead>${renderRow('th', headings)}</thead><tbody>${body}</tbody></table>`;
}

function formatReportDay(day: Day): string {
    return dayjs(day).format(i18n.t('log.report.dateFormat'));
}

function renderPressureAverages(report: HealthReport, units: DisplayUnits): string {
    return renderTable(
        [i18n.t('log.form.time'), i18n.t('log.statistics.average'), i18n.t('log.report.readings')],
        listPressureAverages(report, units).map(({ label, timeSpan, valueText, readingCount }) => [
            joinDetails(label, timeSpan),
            valueText,
            String(readingCount)
        ])
    );
}

function renderSection(type: ReportType, report: HealthReport, units: DisplayUnits): string {
    const metric = metrics[type];
    const entries = report.entries[type];
    const samples = buildSamples(type, entries, units);
    const summary = summarizeSamples(samples, metric.precision);
    if (!summary) {
        return '';
    }
    const name = i18n.t(`log.types.${type}`);
    return [
        renderText('h2', name),
        renderText('p', joinDetails(metric.listSeriesNames?.().join(' / '), metric.getAxisLabel(units))),
        renderChartSvg(samples, report.range, metric),
        renderTable(
            summaryFigures.map((figure) => i18n.t(`log.statistics.${figure}`)),
            [summaryFigures.map((figure) => joinValueParts(metric.formatValues(summary[figure], units)))]
        ),
        type === 'bloodPressure' ? renderPressureAverages(report, units) : '',
        renderTable(
            [i18n.t('log.form.date'), name, i18n.t('log.report.details'), i18n.t('log.form.note')],
            entries.map((entry) => [
                formatReportDay(entry.day),
                formatEntryValue(entry, units),
                describeLogEntry(entry, units),
                entry.note
            ])
        )
    ].join('');
}

/** Returns a self-contained HTML document for printing. */
export function renderReportHtml(report: HealthReport, units: DisplayUnits): string {
    const { firstDay, lastDay } = report.range;
    return [
        `<!DOCTYPE html><html lang="${i18n.language}"><head><meta charset="utf-8">`,
        renderText('title', i18n.t('log.report.title')),
        `<style>${STYLES}</style></head><body>`,
        renderText('h1', i18n.t('log.report.heading')),
        renderText('p', i18n.t('dates.range', { start: formatReportDay(firstDay), end: formatReportDay(lastDay) })),
        ...reportTypes.map((type) => renderSection(type, report, units)),
        renderText('p', i18n.t('log.report.footer')),
        '</body></html>'
    ].join('');
}
