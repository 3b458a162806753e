import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import type { Command } from '@protocol/commands';

/** Runs `handlers` for keyboard and menu commands, unless another screen, a sheet or a dialog covers the caller. */
export function useCommands(handlers: Partial<Record<Command, () => void>>): void {
    const { platform, overlayStore } = useAppServices();
    const navigation = useContext(NavigationContext);
    const handleCommand = useEffectEvent((command: Command) => {
        if (navigation?.isFocused() !== false && overlayStore.getState().overlayIds.length === 0) {
            handlers[command]?.();
        }
    });
    useEffect(() => platform.commandSource?.subscribeToCommands((command) => handleCommand(command)), [platform]);
}
