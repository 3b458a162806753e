import { useEffect, useState } from 'react';

import { App } from '@/App';
import type { PlatformServices } from '@/platform/PlatformServices';

import { createDevPlatform } from './createDevPlatform';

const pendingPlatform = createDevPlatform();

/** Waits in state, because revealing a Suspense boundary would add up to 300 ms to the measured start-up. */
export function DevApp() {
    const [platform, setPlatform] = useState<PlatformServices>();
    useEffect(() => void pendingPlatform.then(setPlatform), []);
    return platform && <App platform={platform} />;
}
