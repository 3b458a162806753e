import { useState } from 'react';

import { useAppServices } from '@/hooks/useAppServices';

/** Returns an id that stays the same while the caller is mounted, so that saving twice cannot create two records. */
export function useNewRecordId(): string {
    const [id] = useState(useAppServices().platform.generateId);
    return id;
}
