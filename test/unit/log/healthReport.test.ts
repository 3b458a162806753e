import { listDays } from '@/domain/dates/days';
import { type HealthReport, listPressureAverages } from '@/domain/log/report/healthReport';
import { renderReportHtml } from '@/domain/log/report/renderReportHtml';
import { getWindowRange } from '@/domain/log/statistics';
import type { Time } from '@/schemas/fields';
import type { LogEntry } from '@/schemas/log/logEntry';

import { buildLogEntry, metricUnits } from '../../support/logBuilders';

function buildReport(bloodPressure: LogEntry[], weight: LogEntry[] = []): HealthReport {
    return { range: getWindowRange('2027-01-14', 120), entries: { bloodPressure, weight } };
}

function buildReading(time: Time, systolic: string, diastolic: string, day = '2027-01-14'): LogEntry {
    return buildLogEntry('bloodPressure', { day, time, systolic, diastolic });
}

it('averages mornings and evenings separately, counting times before 04:00 as evening', () => {
    const report = buildReport([
        buildReading('00:30', '110', '70'),
        buildReading('04:00', '130', '84'),
        buildReading('11:59', '134', '86'),
        buildReading('12:00', '152', '96'),
        buildReading('18:00', '114', '74')
    ]);

    expect(listPressureAverages(report, metricUnits)).toMatchObject([
        { label: 'All readings', valueText: '128/82', readingCount: 5 },
        { label: 'Morning', valueText: '132/85', readingCount: 2 },
        { label: 'Evening', valueText: '112/72', readingCount: 2 }
    ]);
});

it('shows a dash for a time of day without readings', () => {
    const averages = listPressureAverages(buildReport([buildReading('07:00', '120', '80')]), metricUnits);

    expect(averages.map(({ valueText }) => valueText)).toEqual(['120/80', '120/80', '–']);
});

it('prints every reading', () => {
    const days = listDays(getWindowRange('2027-01-14', 120));
    const readings = days.flatMap((day) => ['07:00', '21:00'].map((time) => buildReading(time, '120', '80', day)));

    expect(renderReportHtml(buildReport(readings), metricUnits).match(/<td>(07|21):00<\/td>/g)).toHaveLength(240);
});

it('escapes notes', () => {
    const weight = buildLogEntry('weight', { valueNum: '70', note: '<b>after "lunch" & tea</b>' });

    expect(renderReportHtml(buildReport([], [weight]), metricUnits)).toContain(
        '<td>&lt;b&gt;after &quot;lunch&quot; &amp; tea&lt;/b&gt;</td>'
    );
});

it('omits the section of a type without readings', () => {
    const html = renderReportHtml(buildReport([buildReading('07:00', '120', '80')]), metricUnits);

    expect(html.match(/<h2>.*?<\/h2>/g)).toEqual(['<h2>Blood pressure</h2>']);
});
