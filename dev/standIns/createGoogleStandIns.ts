import type { PlatformServices } from '@/platform/PlatformServices';

import { getStandInOrigin, STAND_IN_CLIENT, standInPaths } from '../google/standInAddresses';

/** Points the real Google client at the stand-in beside the dev API. */
export function createGoogleStandIns({ config, google }: PlatformServices): Partial<PlatformServices> {
    if (!config.apiBaseUrl) {
        return {};
    }
    const origin = getStandInOrigin(config.apiBaseUrl);
    return {
        config: { ...config, googleClientId: STAND_IN_CLIENT.clientId },
        google: {
            ...google,
            endpoints: {
                authorizationUrl: origin + standInPaths.authorization,
                calendarApiUrl: origin + standInPaths.calendarApi
            }
        }
    };
}
