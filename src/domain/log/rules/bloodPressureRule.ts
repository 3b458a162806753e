import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { parseInteger } from '@/lib/numbers';

import { formatTime } from '../../dates/dateLabels';
import type { LogTypeRule } from '../LogTypeRule';

export const bloodPressureRule: LogTypeRule<'bloodPressure'> = {
    aggregation: 'eachReading',
    precision: 0,
    getAxisLabel: () => i18n.t('log.units.pressure'),
    listSeriesNames: () => [i18n.t('log.form.systolic'), i18n.t('log.form.diastolic')],
    formatValues: (values) => [{ amount: values.join('/'), unit: '' }],
    valueFields: ['systolic', 'diastolic'],
    describeEntry: ({ time, pulse }, { clockFormat }) =>
        joinDetails(formatTime(time, clockFormat), pulse !== null && i18n.t('log.details.pulse', { pulse })),
    readFormValues: ({ systolic, diastolic, pulse }) => ({
        systolic: String(systolic),
        diastolic: String(diastolic),
        pulse: String(pulse ?? '')
    }),
    buildEntry: (commonFields, { systolic, diastolic, pulse }) => ({
        ...commonFields,
        type: 'bloodPressure',
        systolic: parseInteger(systolic),
        diastolic: parseInteger(diastolic),
        pulse: pulse.trim() ? parseInteger(pulse) : null
    })
};
