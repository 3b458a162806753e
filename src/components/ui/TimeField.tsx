import type { ReactNode } from 'react';

import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { useToday } from '@/hooks/useClock';
import type { Time } from '@/schemas/fields';

import { PickerButton } from './pickers/PickerButton';
import { PickerFace } from './pickers/PickerFace';

interface TimeFieldProps {
    label: string;
    value: Time;
    onChange: (time: Time) => void;
    isInvalid?: boolean;
    /** Replaces the default appearance. */
    children?: ReactNode;
}

export function TimeField({ label, value, onChange, isInvalid, children }: TimeFieldProps) {
    const today = useToday();
    const valueText = useTimeFormatter()(value);
    return (
        <PickerButton
            mode="time"
            label={label}
            valueText={valueText}
            value={{ day: today, time: value }}
            onChange={({ time }) => onChange(time)}
        >
            {children ?? (
                <PickerFace
                    text={valueText}
                    isInvalid={isInvalid}
                />
            )}
        </PickerButton>
    );
}
