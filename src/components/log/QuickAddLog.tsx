import type { Day } from '@/schemas/fields';

export function QuickAddLog(props: { day: Day; onClose: () => void }) {
    return null;
}
