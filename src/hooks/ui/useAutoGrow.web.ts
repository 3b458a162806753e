import { type RefObject, useLayoutEffect } from 'react';
import type { TextInput } from 'react-native';

/** Sizes the `<textarea>` of a multiline input to its text. */
export function useAutoGrow(inputRef: RefObject<TextInput | null>, value: string | undefined): void {
    useLayoutEffect(() => {
        const element = inputRef.current;
        if (element instanceof HTMLTextAreaElement && element.offsetParent) {
            // The margin keeps the enclosing scroll offset while the height is reset for measuring.
            element.style.setProperty('margin-bottom', `${element.offsetHeight}px`);
            element.style.setProperty('height', '0');
            element.style.setProperty('height', `${element.scrollHeight}px`);
            element.style.removeProperty('margin-bottom');
        }
    }, [inputRef, value]);
}
