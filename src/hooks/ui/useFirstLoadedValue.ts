import { useState } from 'react';

/** Keeps the first loaded `value`, so that a form stays open when another device deletes its record. */
export function useFirstLoadedValue<Value extends object>(value: Value | null | undefined): Value | null | undefined {
    const [firstValue, setFirstValue] = useState(value);
    if (value && !firstValue) {
        setFirstValue(value);
    }
    return firstValue ?? value;
}
