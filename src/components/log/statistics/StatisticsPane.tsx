import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/ui/DetailPane';
import { useDefaultMetricType } from '@/hooks/log/useDefaultMetricType';
import type { MetricType } from '@/schemas/log/logType';

import { ReportButton } from './ReportButton';
import { StatisticsView } from './StatisticsView';

/** The statistics beside the Log tab's cards, on a wide screen. */
export function StatisticsPane() {
    const { t } = useTranslation();
    const defaultType = useDefaultMetricType();
    const [chosenType, setChosenType] = useState<MetricType>();
    const metricType = chosenType ?? defaultType;

    return (
        <DetailPane
            title={t('log.types.statistics')}
            actions={<ReportButton />}
        >
            {metricType && (
                <StatisticsView
                    metricType={metricType}
                    onMetricTypeChange={setChosenType}
                />
            )}
        </DetailPane>
    );
}
