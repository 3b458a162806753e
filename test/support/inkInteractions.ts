import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { type GestureTouchEvent, PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const TABLET_SIZE = { width: 820, height: 1180 };

interface Touch {
    id: number;
    x: number;
    y: number;
}

/** Gives the page a width of 1,000 points, so that a point is ten page units. */
export async function layOutInkPage(): Promise<void> {
    await fireEventAsync(await screen.findByRole('img', { name: /^Handwriting/ }), 'layout', {
        nativeEvent: { layout: { width: 1000, height: 1414 } }
    });
}

/** Calls a touch callback of the page's gesture, which Gesture Handler's own test helper cannot do. */
export async function sendTouch(
    callback: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp',
    pointerType: PointerType,
    touch: Touch
) {
    const gesture = getByGestureTestId('ink-input');
    if (!('handlers' in gesture)) {
        throw new Error('The gesture "ink-input" has no handlers');
    }
    const touches = [{ ...touch, absoluteX: touch.x, absoluteY: touch.y }];
    const event: GestureTouchEvent = {
        handlerTag: gesture.handlerTag,
        state: State.ACTIVE,
        eventType: 0,
        numberOfTouches: 1,
        allTouches: touches,
        changedTouches: touches,
        pointerType
    };
    const stateManager = {
        handlerTag: gesture.handlerTag,
        begin: jest.fn(),
        activate: jest.fn(),
        fail: jest.fn(),
        end: jest.fn()
    };
    await act(async () => gesture.handlers[callback]?.(event, stateManager));
    return stateManager;
}

/** Drags from (10, `y`) to (50, `y`). */
export async function drawLine(y = 10, pointerType = PointerType.STYLUS): Promise<void> {
    await sendTouch('onTouchesDown', pointerType, { id: 1, x: 10, y });
    await sendTouch('onTouchesMove', pointerType, { id: 1, x: 50, y });
    await sendTouch('onTouchesUp', pointerType, { id: 1, x: 50, y });
}
