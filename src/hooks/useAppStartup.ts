import { useEffect, useState } from 'react';

import { logError } from '@/lib/logError';
import type { PlatformServices } from '@/platform/PlatformServices';
import { DatabaseLockedError } from '@/platform/sql/SqlConnection';
import { type AppServices, createAppServices, startAppServices } from '@/services/AppServices';

type Startup =
    { status: 'loading' } | { status: 'ready'; services: AppServices } | { status: 'failed'; error: unknown };

/** Creates the app's services and runs their background work while the caller is mounted. */
export function useAppStartup(platform: PlatformServices): { startup: Startup; retryStartup: () => void } {
    const [startup, setStartup] = useState<Startup>({ status: 'loading' });

    useEffect(() => {
        if (startup.status === 'ready') {
            return startAppServices(startup.services);
        }
        if (startup.status === 'loading') {
            createAppServices(platform).then(
                (services) => setStartup({ status: 'ready', services }),
                (error: unknown) => {
                    if (!(error instanceof DatabaseLockedError)) {
                        logError('Creating the app services', error);
                    }
                    setStartup({ status: 'failed', error });
                }
            );
        }
    }, [platform, startup]);

    return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
