import type { DesktopBridge } from '@protocol/desktop';

declare global {
    var ferndayDesktop: DesktopBridge | undefined;
}

/** Returns null outside the desktop shell. */
export function getDesktopBridge(): DesktopBridge | null {
    return globalThis.ferndayDesktop ?? null;
}
