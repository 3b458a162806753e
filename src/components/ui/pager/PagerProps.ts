import type { ReactNode } from 'react';

export interface PagerProps {
    /** Any integer: there is no first or last page. */
    pageIndex: number;
    onPageChange: (pageIndex: number) => void;
    renderPage: (pageIndex: number) => ReactNode;
}

/** A finite row of pages. `slotIndex` is an index into `children`. */
export interface PagerWindowProps {
    slotIndex: number;
    onSlotChange: (slotIndex: number) => void;
    children: ReactNode[];
}
