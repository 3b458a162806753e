import { type CSSProperties, type UIEvent, useLayoutEffect, useRef } from 'react';

import type { PagerWindowProps } from './PagerProps';

/** The number of slots on each side that exist as snap points. One swipe moves by one slot. */
const SNAP_RADIUS = 3;

/** pager-view has no web implementation; CSS scroll snapping gives the same swipe. */
export function PagerWindow({ slotIndex, onSlotChange, children }: PagerWindowProps) {
    const scrollerRef = useRef<HTMLDivElement>(null);
    const visibleSlotIndex = useRef(slotIndex);
    const alignedWidth = useRef(0);

    function alignScroller() {
        alignedWidth.current = scrollerRef.current?.clientWidth ?? 0;
        scrollerRef.current?.scrollTo({ left: visibleSlotIndex.current * alignedWidth.current });
    }

    useLayoutEffect(() => {
        // The observer also fires after the first layout, and when a covered screen becomes visible again.
        const observer = new ResizeObserver(alignScroller);
        if (scrollerRef.current) {
            observer.observe(scrollerRef.current);
        }
        return () => observer.disconnect();
    }, []);

    useLayoutEffect(() => {
        if (slotIndex !== visibleSlotIndex.current) {
            visibleSlotIndex.current = slotIndex;
            alignScroller();
        }
    }, [slotIndex]);

    function handleScroll({ currentTarget: { scrollLeft, clientWidth } }: UIEvent<HTMLDivElement>) {
        const isResizing = clientWidth === 0 || clientWidth !== alignedWidth.current;
        const position = Math.round(scrollLeft / clientWidth);
        if (!isResizing && position !== visibleSlotIndex.current) {
            visibleSlotIndex.current = position;
            onSlotChange(position);
        }
    }

    return (
        <div
            ref={scrollerRef}
            data-testid="pager"
            onScroll={handleScroll}
            style={scrollerStyle}
        >
            {children.map(
                (page, index) =>
                    Math.abs(index - slotIndex) <= SNAP_RADIUS && (
                        <div
                            key={index}
                            style={{ ...pageStyle, left: `${index * 100}%` }}
                        >
                            {page}
                        </div>
                    )
            )}
        </div>
    );
}

const scrollerStyle: CSSProperties = {
    position: 'relative',
    flex: 1,
    minHeight: 0,
    overflow: 'auto hidden',
    overscrollBehaviorX: 'contain',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none'
};

const pageStyle: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    contain: 'strict',
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always'
};
