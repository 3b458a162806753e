import type { Instant } from '@/schemas/fields';

export interface Health {
    /** False on a device without a step counter. */
    checkAvailability: () => Promise<boolean>;
    /** Never prompts. */
    checkPermission: () => Promise<boolean>;
    /** Prompts if the user has not decided yet. */
    requestPermission: () => Promise<boolean>;
    /** Returns the system's own total between two instants, in which overlapping sources count once. */
    getStepCount: (start: Instant, end: Instant) => Promise<number>;
}
