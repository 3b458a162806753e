import type { IconName } from '@/components/ui/Icon';
import type { LogType } from '@/schemas/log/logType';

export const logTypeViews: Record<LogType, { icon: IconName }> = {
    weight: { icon: 'scale-bathroom' },
    bloodPressure: { icon: 'heart' },
    steps: { icon: 'shoe-print' },
    sleep: { icon: 'moon' },
    workout: { icon: 'dumbbell' },
    photo: { icon: 'image' }
};
