import type { ReactNode } from 'react';

import type { LocalDateTime } from '@/domain/dates/timeZones';

export interface PickerButtonProps {
    mode: 'date' | 'time';
    /** The accessible name. */
    label: string;
    /** The value as the user reads it. */
    valueText: string;
    value: LocalDateTime;
    onChange: (value: LocalDateTime) => void;
    children: ReactNode;
}
