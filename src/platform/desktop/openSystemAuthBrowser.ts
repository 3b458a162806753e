import { MINUTE_MS } from '@/constants/time';
import type { DesktopBridge } from '@protocol/desktop';

export const DESKTOP_AUTH_RETURN_URL = 'fernday://oauth-return';

/** The system browser does not report that its tab was closed, so an abandoned sign-in ends by timeout. */
const AUTH_TIMEOUT_MS = 5 * MINUTE_MS;

/** Opens `url`, which the shell hands to the system browser, and resolves to the return URL or to null. */
export function openSystemAuthBrowser(bridge: DesktopBridge, url: string): Promise<string | null> {
    return new Promise((resolve) => {
        const timer = setTimeout(() => finishSession(null), AUTH_TIMEOUT_MS);
        const unsubscribe = bridge.subscribeToLinks((link) => {
            if (link.startsWith(DESKTOP_AUTH_RETURN_URL)) {
                finishSession(link);
            }
        });

        function finishSession(returnUrl: string | null) {
            clearTimeout(timer);
            unsubscribe();
            resolve(returnUrl);
        }

        globalThis.open(url);
    });
}
