import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';

import { getBrush } from '@/domain/ink/getBrush';
import { eraseStrokes, type PagePoint } from '@/domain/ink/strokeEdits';
import { MAX_PRESSURE, type Stroke } from '@/schemas/ink/inkDocument';
import type { InkTool } from '@/schemas/ink/inkPreferences';
import type { InkEditor } from '@/services/ink/InkEditor';

import { useInkPreferences } from './useInkPreferences';

/** In page units. Closer samples are sensor noise. */
const MIN_POINT_DISTANCE = 14;
/** The weight of a new pressure sample against the previous one. */
const PRESSURE_SMOOTHING = 0.4;
/** A finished stroke stays on the live layer until Skia has drawn its committed copy. */
const HANDOVER_DELAY_MS = 50;

/** A pointer in the coordinates of the page's view. */
export interface InkPointer {
    id: number;
    x: number;
    y: number;
    /** From 0 to 1. A pointer without a sensor reports 0, NaN or nothing. */
    pressure: number | undefined;
}

/** Every function is a worklet, so that drawing needs neither the JavaScript thread nor a React render. */
export interface InkInput {
    liveStroke: SharedValue<Stroke | null>;
    /** The last point of the pointer that is drawing or erasing. */
    activePoint: SharedValue<ActivePoint | null>;
    /** Returns true if the pointer starts to draw or erase. */
    handlePointerDown: (pointer: InkPointer, kind: 'finger' | 'stylus' | 'mouse') => boolean;
    handlePointerMove: (pointer: InkPointer) => void;
    handlePointerUp: (pointerId: number) => void;
}

type ActivePoint = PagePoint & { pointerId: number; pressure: number };

/** Turns pointer events into edits. `scale` is the size of a page unit in the view. */
export function useInkInput(editor: InkEditor, tool: InkTool, scale: number): InkInput {
    const { preferences, updatePreferences } = useInkPreferences();
    const { canFingerDraw, hasSeenStylus } = preferences;
    const brush = tool === 'eraser' ? null : getBrush(tool, preferences);
    const document = useStore(editor.store, (state) => state.document);
    const liveStroke = useSharedValue<Stroke | null>(null);
    const activePoint = useSharedValue<ActivePoint | null>(null);
    const hasGestureErased = useRef(false);

    useEffect(() => {
        function clearFinishedStroke() {
            'worklet';
            if (!activePoint.get()) {
                liveStroke.set(null);
            }
        }
        const timer = setTimeout(() => scheduleOnUI(clearFinishedStroke), HANDOVER_DELAY_MS);
        return () => clearTimeout(timer);
    }, [document, activePoint, liveStroke]);

    function addStroke(stroke: Stroke) {
        editor.editDocument({ strokes: [...editor.store.getState().document.strokes, stroke] });
    }

    function eraseSegment(from: PagePoint | null, to: PagePoint) {
        hasGestureErased.current &&= from !== null;
        const { strokes } = editor.store.getState().document;
        const remainingStrokes = eraseStrokes(strokes, from ?? to, to);
        if (remainingStrokes.length < strokes.length) {
            editor.editDocument({ strokes: remainingStrokes }, { extendsLastEdit: hasGestureErased.current });
            hasGestureErased.current = true;
        }
    }

    function recordFirstStylus() {
        updatePreferences({ hasSeenStylus: true, canFingerDraw: false });
    }

    function appendPoint(pointer: InkPointer, previous: ActivePoint | null) {
        'worklet';
        const x = Math.round(pointer.x / scale);
        const y = Math.round(pointer.y / scale);
        if (previous && Math.hypot(x - previous.x, y - previous.y) < MIN_POINT_DISTANCE) {
            return;
        }
        const sample = Math.min(1, pointer.pressure || 0.5) * MAX_PRESSURE;
        const previousPressure = previous?.pressure ?? sample;
        const pressure = Math.round(previousPressure + (sample - previousPressure) * PRESSURE_SMOOTHING);
        activePoint.set({ pointerId: pointer.id, x, y, pressure });
        if (brush) {
            liveStroke.set({ ...brush, points: [...(liveStroke.get()?.points ?? []), x, y, pressure] });
        } else {
            scheduleOnRN(eraseSegment, previous, { x, y });
        }
    }

    const handlePointerDown: InkInput['handlePointerDown'] = (pointer, kind) => {
        'worklet';
        // A stylus replaces a stroke in progress, which a resting hand can have begun.
        if (kind !== 'stylus' && (activePoint.get() || (kind === 'finger' && !canFingerDraw))) {
            return false;
        }
        if (kind === 'stylus' && !hasSeenStylus) {
            scheduleOnRN(recordFirstStylus);
        }
        liveStroke.set(null);
        appendPoint(pointer, null);
        return true;
    };

    function handlePointerMove(pointer: InkPointer) {
        'worklet';
        if (activePoint.get()?.pointerId === pointer.id) {
            appendPoint(pointer, activePoint.get());
        }
    }

    function handlePointerUp(pointerId: number) {
        'worklet';
        const stroke = liveStroke.get();
        if (activePoint.get()?.pointerId === pointerId) {
            activePoint.set(null);
            if (stroke) {
                scheduleOnRN(addStroke, stroke);
            }
        }
    }

    return { liveStroke, activePoint, handlePointerDown, handlePointerMove, handlePointerUp };
}
