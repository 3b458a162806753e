import type { DisplayUnits } from '@/domain/log/Metric';
import { useSetting } from '@/hooks/settings/useSetting';

export function useDisplayUnits(): DisplayUnits {
    return { weightUnit: useSetting('weightUnit'), clockFormat: useSetting('clockFormat') };
}
