import { type PointerEvent as ReactPointerEvent, useEffect, useRef } from 'react';

import type { InkInput, InkPointer } from '@/hooks/ink/useInkInput';

type LayerEvent = ReactPointerEvent<HTMLDivElement>;

function readPointer({ pointerId, pointerType, clientX, clientY, pressure }: PointerEvent, layer: Element): InkPointer {
    const { left, top } = layer.getBoundingClientRect();
    return {
        id: pointerId,
        x: clientX - left,
        y: clientY - top,
        pressure: pointerType === 'pen' ? pressure : undefined
    };
}

/** Uses DOM pointer events, which unlike Gesture Handler's give the type and pressure of each pointer. */
export function InkInputLayer({ input }: { input: InkInput }) {
    const layerRef = useRef<HTMLDivElement>(null);
    const { activePoint } = input;

    useEffect(() => {
        const layer = layerRef.current;
        // `touch-action` cannot tell a pen from a finger, and React's touch listeners are passive.
        function preventScrollWhileDrawing(event: TouchEvent) {
            if (activePoint.get() && event.cancelable) {
                event.preventDefault();
            }
        }
        layer?.addEventListener('touchstart', preventScrollWhileDrawing, { passive: false });
        return () => layer?.removeEventListener('touchstart', preventScrollWhileDrawing);
    }, [activePoint]);

    function handlePointerDown({ nativeEvent, currentTarget, button, pointerId, pointerType }: LayerEvent) {
        const otherKind = pointerType === 'touch' ? 'finger' : 'mouse';
        const kind = pointerType === 'pen' ? 'stylus' : otherKind;
        if (button === 0 && input.handlePointerDown(readPointer(nativeEvent, currentTarget), kind)) {
            currentTarget.setPointerCapture(pointerId);
        }
    }

    return (
        <div
            ref={layerRef}
            onPointerDown={handlePointerDown}
            onPointerMove={(event) => input.handlePointerMove(readPointer(event.nativeEvent, event.currentTarget))}
            onLostPointerCapture={(event) => input.handlePointerUp(event.pointerId)}
            style={{ position: 'absolute', inset: 0, cursor: 'crosshair', userSelect: 'none' }}
        />
    );
}
