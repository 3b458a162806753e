import { useEffect } from 'react';

interface PickerProps {
    value: Date;
    onValueChange: (event: unknown, date: Date) => void;
}

let openPicker: PickerProps | null = null;

function setOpenPicker(props: PickerProps) {
    openPicker = props;
}

/** Returns the props of the native picker that opened last. */
export function getOpenPicker(): PickerProps {
    if (!openPicker) {
        throw new Error('No date or time picker is open');
    }
    return openPicker;
}

export const DateTimePickerAndroid = { open: setOpenPicker };

export default function DateTimePicker(props: PickerProps) {
    useEffect(() => setOpenPicker(props));
    return null;
}
