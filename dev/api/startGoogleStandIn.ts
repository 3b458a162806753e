import type { Day } from '@/schemas/fields';
import { GOOGLE_CALLBACK_PATH } from '@protocol/google';

import type { GoogleSettings } from '../../server/ServerContext';
import { buildGoogleStandInServer } from '../google/buildGoogleStandInServer';
import { getStandInOrigin, STAND_IN_CLIENT, standInPaths } from '../google/standInAddresses';

/** Starts the Google stand-in that belongs to the API on `apiPort`, and returns the API's settings for it. */
export async function startGoogleStandIn(host: string, apiPort: number, today: Day) {
    const apiOrigin = `http://127.0.0.1:${apiPort}`;
    const tokenUrl = new URL(standInPaths.token, getStandInOrigin(apiOrigin));
    const server = await buildGoogleStandInServer(today);
    await server.listen({ host, port: Number(tokenUrl.port) });
    const google: GoogleSettings = {
        ...STAND_IN_CLIENT,
        tokenUrl: tokenUrl.href,
        redirectUri: apiOrigin + GOOGLE_CALLBACK_PATH
    };
    return { google, stopStandIn: () => server.close() };
}
