import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { getDesktopBridge } from '../desktop/getDesktopBridge';
import { DESKTOP_AUTH_RETURN_URL, openSystemAuthBrowser } from '../desktop/openSystemAuthBrowser';

/** The URL at which the browser returns to this app. */
export function getAuthReturnUrl(): string {
    return getDesktopBridge() ? DESKTOP_AUTH_RETURN_URL : makeRedirectUri({ scheme: 'fernday', path: 'oauth-return' });
}

/** Opens `url` and resolves to the return URL with its parameters, or to null if the user closes the browser. */
export async function openAuthBrowser(url: string): Promise<string | null> {
    const desktopBridge = getDesktopBridge();
    if (desktopBridge) {
        return openSystemAuthBrowser(desktopBridge, url);
    }
    const result = await openAuthSessionAsync(url, getAuthReturnUrl());
    return result.type === 'success' ? result.url : null;
}
