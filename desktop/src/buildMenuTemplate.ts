import type { MenuItemConstructorOptions } from 'electron';

import type { MenuCommand } from '../../src/platform/desktop/DesktopBridge';

/** Each accelerator is the app's own shortcut with Command or Control, so that it also works while typing. */
const commandItems: Record<MenuCommand, { label: string; key: string }> = {
    newItem: { label: 'New Item', key: 'N' },
    search: { label: 'Search', key: 'F' },
    today: { label: 'Today', key: 'T' },
    previous: { label: 'Previous', key: '[' },
    next: { label: 'Next', key: ']' },
    calendarTab: { label: 'Calendar', key: '1' },
    tasksTab: { label: 'Tasks', key: '2' },
    logTab: { label: 'Log', key: '3' },
    notesTab: { label: 'Notes', key: '4' },
    schoolTab: { label: 'School', key: '5' },
    settings: { label: 'Settings', key: ',' },
    showShortcuts: { label: 'Keyboard Shortcuts', key: '/' }
};

const separator: MenuItemConstructorOptions = { type: 'separator' };

export function buildMenuTemplate(
    isMac: boolean,
    sendCommand: (command: MenuCommand) => void
): MenuItemConstructorOptions[] {
    function buildItems(...commands: MenuCommand[]): MenuItemConstructorOptions[] {
        return commands.map((command) => {
            const { label, key } = commandItems[command];
            return { label, accelerator: `CommandOrControl+${key}`, click: () => sendCommand(command) };
        });
    }

    const menus: MenuItemConstructorOptions[] = [
        {
            label: 'File',
            submenu: [...buildItems('newItem', 'search', 'settings'), separator, { role: isMac ? 'close' : 'quit' }]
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
                ...buildItems('calendarTab', 'tasksTab', 'logTab', 'notesTab', 'schoolTab')
            ]
        },
        { role: 'windowMenu' },
        { role: 'help', submenu: buildItems('showShortcuts') }
    ];
    return isMac ? [{ role: 'appMenu' }, ...menus] : menus;
}
