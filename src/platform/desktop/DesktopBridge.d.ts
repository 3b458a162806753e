// A declaration file, so that the shell in desktop/ can import it without compiling anything in src/.

export type MenuCommand =
    | 'newItem'
    | 'search'
    | 'today'
    | 'previous'
    | 'next'
    | 'calendarTab'
    | 'tasksTab'
    | 'logTab'
    | 'notesTab'
    | 'schoolTab'
    | 'settings'
    | 'showShortcuts';

/** What the desktop shell's preload script exposes to the app. Each function returns one that unsubscribes. */
export interface DesktopBridge {
    subscribeToMenuCommands: (listener: (command: MenuCommand) => void) => () => void;
    /** Reports each `fernday://` URL that the system opens while the app is running. */
    subscribeToLinks: (listener: (url: string) => void) => () => void;
}
