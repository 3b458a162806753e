import { type Command, COMMAND_EVENT_TYPE, commandKeys, commands } from '@protocol/commands';

import type { CommandSource } from './CommandSource';

function findKeyCommand({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent): Command | undefined {
    const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    return isTyping || ctrlKey || metaKey || altKey
        ? undefined
        : commands.find((command) => commandKeys[command] === key);
}

export const systemCommandSource: CommandSource | null = {
    subscribeToCommands(listener) {
        function handleEvent(event: Event) {
            const menuCommand = commands.find((name) => event instanceof CustomEvent && event.detail === name);
            const command = event instanceof KeyboardEvent ? findKeyCommand(event) : menuCommand;
            if (command) {
                // Otherwise the key would be typed into the field that the command focuses.
                event.preventDefault();
                listener(command);
            }
        }

        const eventTypes = ['keydown', COMMAND_EVENT_TYPE];
        eventTypes.forEach((type) => window.addEventListener(type, handleEvent));
        return () => eventTypes.forEach((type) => window.removeEventListener(type, handleEvent));
    }
};
