import type { ComponentType } from 'react';

import type { LogType } from '@/schemas/log/logType';

import { BloodPressureFields } from './BloodPressureFields';
import type { LogFieldsProps } from './LogFieldsProps';
import { PhotoFields } from './PhotoFields';
import { SleepFields } from './SleepFields';
import { StepsFields } from './StepsFields';
import { WeightFields } from './WeightFields';
import { WorkoutFields } from './WorkoutFields';

interface LogFormView {
    /** The inputs between the sheet's header and its note. */
    Fields: ComponentType<LogFieldsProps>;
    /** Shows the entry's time in the sheet's header. */
    hasTimeField: boolean;
}

export const logFormViews: Record<LogType, LogFormView> = {
    weight: { Fields: WeightFields, hasTimeField: true },
    bloodPressure: { Fields: BloodPressureFields, hasTimeField: true },
    steps: { Fields: StepsFields, hasTimeField: false },
    sleep: { Fields: SleepFields, hasTimeField: false },
    workout: { Fields: WorkoutFields, hasTimeField: true },
    photo: { Fields: PhotoFields, hasTimeField: true }
};
