import { i18n } from '@/lib/i18n';

import { formatTime } from '../../dates/dateLabels';
import type { LogTypeRule } from '../LogTypeRule';

/** A photo measures nothing, so it has no series and no chart. */
export const photoRule: LogTypeRule<'photo'> = {
    aggregation: 'eachReading',
    precision: 0,
    valueFields: [],
    getAxisLabel: () => '',
    formatValues: () => [{ amount: '', unit: i18n.t('log.units.photo') }],
    describeEntry: ({ time }, { clockFormat }) => formatTime(time, clockFormat),
    readFormValues: ({ photoKey }) => ({ photoKey }),
    buildEntry: (commonFields, { photoKey }) => ({ ...commonFields, type: 'photo', photoKey })
};
