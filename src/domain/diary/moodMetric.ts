import { i18n } from '@/lib/i18n';
import { formatNumber } from '@/lib/numbers';

import type { Metric } from '../log/Metric';

export const moodMetric: Metric = {
    aggregation: 'dailyMean',
    precision: 1,
    axisScale: { bounds: [1, 5] },
    getAxisLabel: () => i18n.t('log.statistics.axes.mood'),
    formatValues: (values) => values.map((value) => ({ amount: formatNumber(value), unit: i18n.t('diary.moodUnit') }))
};
