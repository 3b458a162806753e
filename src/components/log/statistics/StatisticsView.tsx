import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListCardRow, ListColumn } from '@/components/ui/ListColumn';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionAction } from '@/components/ui/SectionAction';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { palette } from '@/constants/palette';
import { listEntryHistory } from '@/database/log/logEntryRepository';
import { logEntryTable } from '@/database/log/logEntryTable';
import { windowDayCounts } from '@/domain/log/statistics';
import { useMetricWindow } from '@/hooks/log/useMetricWindow';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import { useToday } from '@/hooks/useClock';
import { type MetricType, metricTypes } from '@/schemas/log/logType';
import type { LogFormRequest } from '@/services/log/logQueries';

import { LogEntrySheet } from '../form/LogEntrySheet';

import { ChartCard } from './ChartCard';
import { HistoryRow } from './HistoryRow';
import { SummaryTiles } from './SummaryTiles';

const HISTORY_PAGE_SIZE = 50;

interface StatisticsViewProps {
    metricType: MetricType;
    onMetricTypeChange: (metricType: MetricType) => void;
}

/** The chart and figures of one metric, above its whole history. */
export function StatisticsView({ metricType, onMetricTypeChange }: StatisticsViewProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    // The row of chips scrolls, so the initial metric comes first to be visible.
    const [orderedTypes] = useState(() => uniq([metricType, ...metricTypes]));
    const [dayCount, setDayCount] = useState(30);
    const [formRequest, setFormRequest] = useState<LogFormRequest | null>(null);
    const metricWindow = useMetricWindow(metricType, dayCount);
    const { items: entries = [], loadMore } = usePagedQuery({
        queryKey: ['logHistory', metricType],
        tables: [logEntryTable],
        pageSize: HISTORY_PAGE_SIZE,
        query: async (orm, limit) => (metricType === 'mood' ? [] : listEntryHistory(orm, metricType, limit))
    });

    const header = (
        <ListColumn>
            <ChipRow
                isScrollable
                label={t('log.statistics.metric')}
            >
                {orderedTypes.map((type) => (
                    <Chip
                        key={type}
                        label={t(`log.types.${type}`)}
                        isSelected={type === metricType}
                        onPress={() => onMetricTypeChange(type)}
                    />
                ))}
            </ChipRow>
            <SegmentedControl<number>
                label={t('log.statistics.window')}
                options={windowDayCounts.map((value) => ({ value, label: t('dates.dayCount', { count: value }) }))}
                value={dayCount}
                onChange={setDayCount}
            />
            {metricWindow && <ChartCard metricWindow={metricWindow} />}
            {metricWindow && <SummaryTiles metricWindow={metricWindow} />}
            {metricType === 'mood' ? (
                <RowCard>
                    <ListRow
                        icon="grid"
                        iconColor={palette.amber}
                        title={t('diary.segments.moods')}
                        onPress={() => navigation.navigate('Diary', { segment: 'moods' })}
                    />
                </RowCard>
            ) : (
                <SectionAction
                    title={t('log.statistics.history')}
                    label={t('log.statistics.add')}
                    onPress={() => setFormRequest({ type: metricType, day: today })}
                />
            )}
        </ListColumn>
    );

    return (
        <>
            <ScreenList
                data={entries}
                keyExtractor={(entry) => entry.id}
                ListHeaderComponent={header}
                renderItem={({ item: entry, index }) => (
                    <ListCardRow
                        isFirst={index === 0}
                        isLast={index === entries.length - 1}
                    >
                        <HistoryRow
                            entry={entry}
                            onPress={() => setFormRequest(entry)}
                        />
                    </ListCardRow>
                )}
                onEndReached={loadMore}
            />
            {formRequest && (
                <LogEntrySheet
                    request={formRequest}
                    onClose={() => setFormRequest(null)}
                />
            )}
        </>
    );
}
