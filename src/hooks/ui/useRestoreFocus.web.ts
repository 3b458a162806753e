import { useEffect, useState } from 'react';

/** After the caller unmounts, returns the keyboard focus to the control that had it before, unless it has moved on. */
export function useRestoreFocus(): void {
    const [previousElement] = useState(() => document.activeElement);
    useEffect(() => {
        function restoreFocus() {
            if (previousElement instanceof HTMLElement && document.activeElement === document.body) {
                previousElement.focus({ preventScroll: true });
            }
        }
        // The element is inert until the next render.
        return () => void requestAnimationFrame(restoreFocus);
    }, [previousElement]);
}
