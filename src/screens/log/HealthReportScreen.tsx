import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportActions } from '@/components/log/report/ReportActions';
import { ReportSummary } from '@/components/log/report/ReportSummary';
import { RowCard } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/layout';
import { logEntryTable } from '@/database/log/logEntryTable';
import { countDaysBetween } from '@/domain/dates/days';
import { reportTypes } from '@/domain/log/report/healthReport';
import { getWindowRange } from '@/domain/log/statistics';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';
import { loadHealthReport } from '@/services/log/logQueries';

const presetDayCounts = [7, 30, 90];

export function HealthReportScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const [range, setRange] = useState(() => getWindowRange(today, 30));
    const isRangeValid = range.firstDay <= range.lastDay;
    const report = useDatabaseQuery({
        queryKey: ['healthReport', range],
        tables: [logEntryTable],
        query: (orm) => loadHealthReport(orm, range),
        keepsPreviousResult: true
    });
    const hasReadings = reportTypes.some((type) => report?.entries[type].length);

    return (
        <StackScreen title={t('log.report.title')}>
            <ScrollContent maxWidth={sizes.maxFormWidth}>
                <Text tone="textMuted">{t('log.report.introduction')}</Text>
                <SegmentedControl
                    label={t('log.statistics.window')}
                    options={presetDayCounts.map((value) => ({ value, label: t('dates.dayCount', { count: value }) }))}
                    value={range.lastDay === today ? countDaysBetween(range.firstDay, today) + 1 : null}
                    onChange={(dayCount) => setRange(getWindowRange(today, dayCount))}
                />
                <RowCard>
                    {(['firstDay', 'lastDay'] as const).map((field) => (
                        <ListRow
                            key={field}
                            icon="calendar"
                            title={t(`log.report.${field}`)}
                        >
                            <DateField
                                label={t(`log.report.${field}`)}
                                value={range[field]}
                                isInvalid={!isRangeValid}
                                onChange={(day) => setRange({ ...range, [field]: day })}
                            />
                        </ListRow>
                    ))}
                </RowCard>
                {!isRangeValid && <FieldError message={t('validation.endBeforeStart')} />}
                {isRangeValid && report && !hasReadings && <Notice text={t('log.report.empty')} />}
                {report && hasReadings && (
                    <>
                        <ReportSummary report={report} />
                        <ReportActions report={report} />
                    </>
                )}
            </ScrollContent>
        </StackScreen>
    );
}
