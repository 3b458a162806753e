import { useEffect, useEffectEvent } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import type { Command } from '@protocol/commands';

/** Runs `handlers` for keyboard and menu commands while `isEnabled` and no sheet or dialog is open. */
export function useCommands(handlers: Partial<Record<Command, () => void>>, isEnabled = true): void {
    const { platform, overlayStore } = useAppServices();
    const handleCommand = useEffectEvent((command: Command) => {
        if (isEnabled && overlayStore.getState().overlayIds.length === 0) {
            handlers[command]?.();
        }
    });
    useEffect(() => platform.commandSource?.subscribeToCommands((command) => handleCommand(command)), [platform]);
}
