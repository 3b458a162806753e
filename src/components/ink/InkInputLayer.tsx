import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { InkInput } from '@/hooks/ink/useInkInput';

/** Covers the page and feeds its touches to `input` on the UI thread. A touch that does not draw scrolls. */
export function InkInputLayer({ input }: { input: InkInput }) {
    const { activePoint, handlePointerDown, handlePointerMove, handlePointerUp } = input;
    // Only touch events tell pointers apart, and only pan events carry the stylus data.
    const stylusPressure = useSharedValue<number | undefined>(undefined);

    const gesture = Gesture.Pan()
        .withTestId('ink-input')
        .manualActivation(true)
        .minDistance(0)
        .onBegin(({ stylusData }) => stylusPressure.set(stylusData?.pressure))
        .onUpdate(({ stylusData }) => stylusPressure.set(stylusData?.pressure))
        .onTouchesDown(({ changedTouches: [touch], pointerType }, stateManager) => {
            // `pointerType` describes the gesture and not this touch, so a second touch cannot be trusted as a stylus.
            if (!touch || activePoint.get()) {
                return;
            }
            const pressure = stylusPressure.get();
            // With a hand already resting on the screen, Android reports the hand's type but the stylus's data.
            const isStylus = pointerType === PointerType.STYLUS || pressure !== undefined;
            const otherKind = pointerType === PointerType.MOUSE ? 'mouse' : 'finger';
            if (handlePointerDown({ ...touch, pressure }, isStylus ? 'stylus' : otherKind)) {
                stateManager.activate();
            } else {
                stateManager.fail();
            }
        })
        .onTouchesMove(({ changedTouches }) => {
            changedTouches.forEach((touch) => handlePointerMove({ ...touch, pressure: stylusPressure.get() }));
        })
        .onTouchesUp(({ changedTouches }, stateManager) => {
            changedTouches.forEach((touch) => handlePointerUp(touch.id));
            if (!activePoint.get()) {
                stateManager.end();
            }
        })
        .onFinalize(() => {
            stylusPressure.set(undefined);
            // The system can cancel the gesture in the middle of a stroke, which is kept.
            const interruptedPoint = activePoint.get();
            if (interruptedPoint) {
                handlePointerUp(interruptedPoint.pointerId);
            }
        });

    return (
        <GestureDetector gesture={gesture}>
            <View style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
