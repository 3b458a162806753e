import type { MenuItemConstructorOptions } from 'electron';

import { type Command, commandKeys } from '../../protocol/commands';

/** `key` replaces the app's own key where desktop apps have another convention. */
const commandItems: Record<Command, { label: string; key?: string }> = {
    newItem: { label: 'New Item' },
    search: { label: 'Search', key: 'F' },
    today: { label: 'Today' },
    previous: { label: 'Previous', key: '[' },
    next: { label: 'Next', key: ']' },
    openCalendar: { label: 'Calendar' },
    openTasks: { label: 'Tasks' },
    openLog: { label: 'Log' },
    openNotes: { label: 'Notes' },
    openSchool: { label: 'School' },
    openSettings: { label: 'Settings' },
    showShortcuts: { label: 'Keyboard Shortcuts', key: '/' }
};

const separator: MenuItemConstructorOptions = { type: 'separator' };

export function buildMenuTemplate(
    isMac: boolean,
    sendCommand: (command: Command) => void
): MenuItemConstructorOptions[] {
    function buildItems(...commands: Command[]): MenuItemConstructorOptions[] {
        return commands.map((command) => {
            const { label, key = commandKeys[command].toUpperCase() } = commandItems[command];
            return { label, accelerator: `CommandOrControl+${key}`, click: () => sendCommand(command) };
        });
    }

    const menus: MenuItemConstructorOptions[] = [
        {
            label: 'File',
            submenu: [...buildItems('newItem', 'search', 'openSettings'), separator, { role: isMac ? 'close' : 'quit' }]
        },
        { role: 'editMenu' },
        {
            label: 'View',
            submenu: [
                { role: 'resetZoom' },
                { role: 'zoomIn' },
                { role: 'zoomOut' },
                separator,
                { role: 'togglefullscreen' }
            ]
        },
        {
            label: 'Go',
            submenu: [
                ...buildItems('today', 'previous', 'next'),
                separator,
                ...buildItems('openCalendar', 'openTasks', 'openLog', 'openNotes', 'openSchool')
            ]
        },
        { role: 'windowMenu' },
        { role: 'help', submenu: buildItems('showShortcuts') }
    ];
    return isMac ? [{ role: 'appMenu' }, ...menus] : menus;
}
