import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { parseInteger } from '@/lib/numbers';

import { formatTime } from '../../dates/dateLabels';
import type { LogTypeRule } from '../LogTypeRule';
import { formatDurationParts } from '../Metric';

export const workoutRule: LogTypeRule<'workout'> = {
    aggregation: 'dailyTotal',
    precision: 0,
    getAxisLabel: () => i18n.t('log.statistics.axes.workout'),
    formatValues: formatDurationParts,
    valueFields: ['durationMin'],
    describeEntry: ({ workoutKind, time }, { clockFormat }) =>
        joinDetails(i18n.t(`log.workoutKinds.${workoutKind}`), formatTime(time, clockFormat)),
    readFormValues: ({ workoutKind, durationMin }) => ({ workoutKind, durationMin: String(durationMin) }),
    suggestFormValues: (previousEntry) => (previousEntry ? { workoutKind: previousEntry.workoutKind } : {}),
    buildEntry: (commonFields, { workoutKind, durationMin }) => ({
        ...commonFields,
        type: 'workout',
        workoutKind,
        durationMin: parseInteger(durationMin)
    })
};
