import type { Viewer } from '@/domain/events/formatEventTiming';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTimeZone, useToday } from '@/hooks/useClock';

export function useViewer(): Viewer {
    return { today: useToday(), timeZone: useTimeZone(), clockFormat: useSetting('clockFormat') };
}
