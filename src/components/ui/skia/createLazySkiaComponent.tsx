import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';

import { loadSkia } from './loadSkia';

/**
 * Defers Skia and the module behind `importComponent` until the returned component first renders. That module must
 * have no static importer. Nothing renders while it loads, so the parent reserves the space.
 */
export function createLazySkiaComponent<Props extends object>(
    importComponent: () => Promise<(props: Props) => ReactNode>
): ComponentType<Props> {
    const SkiaComponent = lazy(async () => {
        await loadSkia();
        return { default: await importComponent() };
    });

    return function LazySkiaComponent(props: Props) {
        return (
            <Suspense>
                <SkiaComponent {...props} />
            </Suspense>
        );
    };
}
