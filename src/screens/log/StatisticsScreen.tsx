import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReportButton } from '@/components/log/statistics/ReportButton';
import { StatisticsView } from '@/components/log/statistics/StatisticsView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSetRouteParams } from '@/hooks/ui/useSetRouteParams';
import { metricTypes } from '@/schemas/log/logType';

type StatisticsParams = { metric?: string };

export function StatisticsScreen({ route: { params } }: StaticScreenProps<StatisticsParams | undefined>) {
    const { t } = useTranslation();
    const setParams = useSetRouteParams<StatisticsParams>();
    return (
        <StackScreen
            title={t('log.types.statistics')}
            actions={<ReportButton />}
        >
            <StatisticsView
                metricType={metricTypes.find((type) => type === params?.metric) ?? 'weight'}
                onMetricTypeChange={(metric) => setParams({ metric })}
            />
        </StackScreen>
    );
}
