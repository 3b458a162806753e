/** What the keyboard and the desktop app's menus can ask the app to do. */
export const commands = [
    'newItem',
    'search',
    'today',
    'previous',
    'next',
    'openCalendar',
    'openTasks',
    'openLog',
    'openNotes',
    'openSchool',
    'openSettings',
    'showShortcuts'
] as const;

export type Command = (typeof commands)[number];

/** The `KeyboardEvent.key` that runs each command outside a text field. */
export const commandKeys: Record<Command, string> = {
    newItem: 'n',
    search: '/',
    today: 't',
    previous: 'ArrowLeft',
    next: 'ArrowRight',
    openCalendar: '1',
    openTasks: '2',
    openLog: '3',
    openNotes: '4',
    openSchool: '5',
    openSettings: ',',
    showShortcuts: '?'
};

/** The desktop shell runs a command by dispatching a `CustomEvent` of this type on `window`, with it as `detail`. */
export const COMMAND_EVENT_TYPE = 'fernday:command';
