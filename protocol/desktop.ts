/** What the desktop shell's preload script exposes to the app as `ferndayDesktop`. */
export interface DesktopBridge {
    /** Reports each `fernday://` URL that the system opens while the app runs. Returns a function that unsubscribes. */
    subscribeToLinks: (listener: (url: string) => void) => () => void;
}
