import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { type HealthReport, listPressureAverages, reportTypes } from '@/domain/log/report/healthReport';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { joinDetails } from '@/lib/joinDetails';

import { logTypeIcons } from '../logTypeIcons';

/** What the report will contain. */
export function ReportSummary({ report }: { report: HealthReport }) {
    const { t } = useTranslation();
    const units = useDisplayUnits();
    return (
        <>
            <RowCard>
                {reportTypes.map((type) => (
                    <ListRow
                        key={type}
                        icon={logTypeIcons[type]}
                        title={t(`log.types.${type}`)}
                        value={t('log.report.readingCount', { count: report.entries[type].length })}
                    />
                ))}
            </RowCard>
            {report.entries.bloodPressure.length > 0 && (
                <>
                    <SectionTitle title={t('log.report.averageHeading')} />
                    <RowCard>
                        {listPressureAverages(report, units).map(({ label, timeSpan, readingCount, valueText }) => (
                            <ListRow
                                key={label}
                                title={label}
                                subtitle={joinDetails(timeSpan, t('log.report.readingCount', { count: readingCount }))}
                            >
                                <Text variant="heading">{valueText}</Text>
                            </ListRow>
                        ))}
                    </RowCard>
                </>
            )}
        </>
    );
}
