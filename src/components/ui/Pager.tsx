import { startTransition, useEffect, useState } from 'react';

import { InertView } from './overlays/InertView';
import type { PagerProps } from './pager/PagerProps';
import { PagerWindow } from './pager/PagerWindow';

/** The number of page slots on each side of the window's centre. All but three slots are empty. */
const WINDOW_RADIUS = 24;
/** About the length of a screen transition, before which nobody swipes. */
const FIRST_NEIGHBOUR_DELAY_MS = 400;

/** Returns the index whose neighbours are mounted. It trails `pageIndex`, so that they never delay the current page. */
function useSettledIndex(pageIndex: number): number | null {
    const [settledIndex, setSettledIndex] = useState<number | null>(null);
    const delay = settledIndex === null ? FIRST_NEIGHBOUR_DELAY_MS : 0;
    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setSettledIndex(pageIndex)), delay);
        return () => clearTimeout(timer);
    }, [delay, pageIndex]);
    return settledIndex;
}

/** Swipes through an endless sequence of pages. Only the current page and its two neighbours are mounted. */
export function Pager({ pageIndex, onPageChange, renderPage }: PagerProps) {
    const [centerIndex, setCenterIndex] = useState(pageIndex);
    if (Math.abs(pageIndex - centerIndex) >= WINDOW_RADIUS) {
        setCenterIndex(pageIndex);
    }
    const settledIndex = useSettledIndex(pageIndex);
    const firstIndex = centerIndex - WINDOW_RADIUS;

    return (
        <PagerWindow
            key={centerIndex}
            slotIndex={pageIndex - firstIndex}
            onSlotChange={(slotIndex) => onPageChange(firstIndex + slotIndex)}
        >
            {Array.from({ length: 2 * WINDOW_RADIUS + 1 }, (_, slotIndex) => {
                const index = firstIndex + slotIndex;
                const isMounted = index === pageIndex || (settledIndex !== null && Math.abs(index - settledIndex) <= 1);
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
