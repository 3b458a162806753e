import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that receives `onLayout`, which is null before its first layout. */
export function useMeasuredSize() {
    const [size, setSize] = useState<{ width: number; height: number } | null>(null);
    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        const { width, height } = layout;
        // On the web, a screen that is covered by another reports an empty layout.
        if (width > 0) {
            setSize((current) => (current?.width === width && current.height === height ? current : { width, height }));
        }
    }
    return { size, onLayout };
}
