import type { ReactNode } from 'react';

import { formatRelativeDay, formatShortDay } from '@/domain/dates/dateLabels';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';

import { PickerButton } from './pickers/PickerButton';
import { PickerFace } from './pickers/PickerFace';

interface DateFieldProps {
    label: string;
    value: Day;
    onChange: (day: Day) => void;
    /** Shows "Today", "Tomorrow" or "Yesterday" where they apply. */
    isRelative?: boolean;
    isInvalid?: boolean;
    /** Replaces the default appearance. */
    children?: ReactNode;
}

export function DateField({ label, value, onChange, isRelative, isInvalid, children }: DateFieldProps) {
    const today = useToday();
    const valueText = isRelative ? formatRelativeDay(value, today) : formatShortDay(value, today);
    return (
        <PickerButton
            mode="date"
            label={label}
            valueText={valueText}
            value={{ day: value, time: '12:00' }}
            onChange={({ day }) => onChange(day)}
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
