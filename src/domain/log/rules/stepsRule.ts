import { i18n } from '@/lib/i18n';
import { formatNumber, parseInteger } from '@/lib/numbers';
import type { Day } from '@/schemas/fields';
import { getDailyTotalId, type LogEntryOf, type LogSource } from '@/schemas/log/logEntry';

import type { LogTypeRule } from '../LogTypeRule';

export function buildStepsEntry(day: Day, stepCount: number, source: LogSource): LogEntryOf<'steps'> {
    const id = getDailyTotalId('steps', day, source);
    return { id, type: 'steps', day, time: null, note: '', source, valueNum: stepCount };
}

export const stepsRule: LogTypeRule<'steps'> = {
    isDailyTotal: true,
    aggregation: 'dailyTotal',
    precision: 0,
    getAxisLabel: () => i18n.t('log.statistics.axes.steps'),
    formatValues: (values) => values.map((value) => ({ amount: formatNumber(value), unit: i18n.t('log.units.steps') })),
    valueFields: ['valueNum'],
    describeEntry: ({ source }) => i18n.t(source === 'health' ? 'log.details.imported' : 'log.details.manual'),
    readFormValues: ({ valueNum }) => ({ valueNum: String(valueNum) }),
    buildEntry: ({ day, note }, { valueNum }) => ({ ...buildStepsEntry(day, parseInteger(valueNum), 'manual'), note })
};
