export const STAND_IN_CLIENT = { clientId: 'stand-in-client', clientSecret: 'stand-in-secret' };

export const standInPaths = { authorization: '/authorize', token: '/token', calendarApi: '/calendar/v3' };

/** The Google stand-in listens on the port after the dev API's. */
export function getStandInOrigin(apiBaseUrl: string): string {
    const url = new URL(apiBaseUrl);
    return `${url.protocol}//${url.hostname}:${Number(url.port) + 1}`;
}
