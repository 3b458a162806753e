import type { IconName } from '@/components/ui/Icon';
import type { LogType } from '@/schemas/log/logType';

export const logTypeIcons: Record<LogType, IconName> = {
    weight: 'scale-bathroom',
    bloodPressure: 'heart',
    steps: 'shoe-print',
    sleep: 'moon',
    workout: 'dumbbell',
    photo: 'image'
};
