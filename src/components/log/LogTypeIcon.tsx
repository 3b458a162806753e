import { IconSquare } from '@/components/ui/IconSquare';
import { useLogColor } from '@/hooks/log/useLogColor';
import type { LogType } from '@/schemas/log/logType';

import { logTypeIcons } from './logTypeIcons';

export function LogTypeIcon({ type, size }: { type: LogType; size?: number }) {
    return (
        <IconSquare
            icon={logTypeIcons[type]}
            color={useLogColor(type)}
            size={size}
        />
    );
}
