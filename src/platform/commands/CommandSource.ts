import type { Command } from '@protocol/commands';

export interface CommandSource {
    /** Returns a function that unsubscribes. */
    subscribeToCommands: (listener: (command: Command) => void) => () => void;
}
