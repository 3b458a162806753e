import { App } from '@/App';
import { Suspense, use } from 'react';

import { createDevPlatform } from './createDevPlatform';

const pendingPlatform = createDevPlatform();

function AppWithStandIns() {
    return <App platform={use(pendingPlatform)} />;
}

export function DevApp() {
    return (
        <Suspense>
            <AppWithStandIns />
        </Suspense>
    );
}
