export const APP_SCHEME = 'app';
/** Storage belongs to this origin, so changing it would hide every user's data. */
const APP_ORIGIN = `${APP_SCHEME}://fernday`;
/** The scheme by which other programs open the app. */
export const LINK_SCHEME = 'fernday';

const LINK_PREFIX = `${LINK_SCHEME}://`;
const EXTERNAL_URL = /^(https?|mailto|tel):/i;

export function isAppUrl(url: string): boolean {
    return url === APP_ORIGIN || url.startsWith(`${APP_ORIGIN}/`);
}

/** Returns true for a URL that is safe to hand to the system. Other schemes can start arbitrary programs. */
export function isExternalUrl(url: string): boolean {
    return EXTERNAL_URL.test(url);
}

/** Windows and Linux deliver a link as a command-line argument. */
export function findLinkArgument(commandLine: string[]): string | undefined {
    return commandLine.find((argument) => argument.startsWith(LINK_PREFIX));
}

/** Returns the page for a window that `link` opens. A sign-in cannot resume in a new window, so it opens the root. */
export function getStartUrl(link = LINK_PREFIX): string {
    const route = link.slice(LINK_PREFIX.length);
    return `${APP_ORIGIN}/${route.startsWith('oauth-return') ? '' : route}`;
}
