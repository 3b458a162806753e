import type { DesktopBridge } from './DesktopBridge';

declare global {
    var ferndayDesktop: DesktopBridge | undefined;
}

/** Returns null outside the desktop shell. */
export function getDesktopBridge(): DesktopBridge | null {
    return globalThis.ferndayDesktop ?? null;
}
