import { Suspense, use } from 'react';

import { App } from '@/App';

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
