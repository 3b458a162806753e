import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '@/components/log/statistics/ReportButton';
import { StatisticsView } from '@/components/log/statistics/StatisticsView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDefaultMetricType } from '@/hooks/log/useDefaultMetricType';
import { useSetRouteParams } from '@/hooks/ui/useSetRouteParams';
import { metricTypes } from '@/schemas/log/logType';

type StatisticsParams = { metric?: string };

export function StatisticsScreen({ route: { params } }: StaticScreenProps<StatisticsParams | undefined>) {
    const { t } = useTranslation();
    const setParams = useSetRouteParams<StatisticsParams>();
    const defaultType = useDefaultMetricType();
    const metricType = metricTypes.find((type) => type === params?.metric) ?? defaultType;
    return (
        <StackScreen
            title={t('log.types.statistics')}
            actions={<ReportButton />}
        >
            {metricType && (
                <StatisticsView
                    metricType={metricType}
                    onMetricTypeChange={(metric) => setParams({ metric })}
                />
            )}
        </StackScreen>
    );
}
