import { useDeferredValue, useState } from 'react';

import { InertView } from './overlays/InertView';
import type { PagerProps } from './pager/PagerProps';
import { PagerWindow } from './pager/PagerWindow';

/** The number of page slots on each side of the window's centre. All but three slots are empty. */
const WINDOW_RADIUS = 24;

/** Swipes through an endless sequence of pages. Only the current page and its two neighbours are mounted. */
export function Pager({ pageIndex, onPageChange, renderPage }: PagerProps) {
    const [centerIndex, setCenterIndex] = useState(pageIndex);
    if (Math.abs(pageIndex - centerIndex) >= WINDOW_RADIUS) {
        setCenterIndex(pageIndex);
    }
    // Neighbours mount in a deferred render, so that they never delay the current page.
    const settledIndex = useDeferredValue(pageIndex, Infinity);
    const firstIndex = centerIndex - WINDOW_RADIUS;

    return (
        <PagerWindow
            key={centerIndex}
            slotIndex={pageIndex - firstIndex}
            onSlotChange={(slotIndex) => onPageChange(firstIndex + slotIndex)}
        >
            {Array.from({ length: 2 * WINDOW_RADIUS + 1 }, (_, slotIndex) => {
                const index = firstIndex + slotIndex;
                const isMounted = index === pageIndex || Math.abs(index - settledIndex) <= 1;
                return (
                    isMounted && (
                        <InertView
                            key={index}
                            isInert={index !== pageIndex}
                        >
                            {renderPage(index)}
                        </InertView>
                    )
                );
            })}
        </PagerWindow>
    );
}
