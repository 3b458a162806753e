import { IconSquare } from '@/components/ui/IconSquare';
import { useLogColor } from '@/hooks/log/useLogColor';
import type { LogType } from '@/schemas/log/logType';

import { logTypeViews } from './logTypeViews';

export function LogTypeIcon({ type, size }: { type: LogType; size?: number }) {
    return (
        <IconSquare
            icon={logTypeViews[type].icon}
            color={useLogColor(type)}
            size={size}
        />
    );
}
