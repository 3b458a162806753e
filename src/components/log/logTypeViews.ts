import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { LogType } from '@/schemas/log/logType';

import { BloodPressureFields } from './form/BloodPressureFields';
import type { LogFieldsProps } from './form/LogFieldsProps';
import { PhotoFields } from './form/PhotoFields';
import { SleepFields } from './form/SleepFields';
import { StepsFields } from './form/StepsFields';
import { WeightFields } from './form/WeightFields';
import { WorkoutFields } from './form/WorkoutFields';

interface LogTypeView {
    icon: IconName;
    /** The inputs between the sheet's header and its note. */
    Fields: ComponentType<LogFieldsProps>;
    /** Shows the entry's time in the sheet's header. */
    hasTimeField: boolean;
}

export const logTypeViews: Record<LogType, LogTypeView> = {
    weight: { icon: 'scale-bathroom', Fields: WeightFields, hasTimeField: true },
    bloodPressure: { icon: 'heart', Fields: BloodPressureFields, hasTimeField: true },
    steps: { icon: 'shoe-print', Fields: StepsFields, hasTimeField: false },
    sleep: { icon: 'moon', Fields: SleepFields, hasTimeField: false },
    workout: { icon: 'dumbbell', Fields: WorkoutFields, hasTimeField: true },
    photo: { icon: 'image', Fields: PhotoFields, hasTimeField: true }
};
