import { useAppServices } from '@/hooks/useAppServices';
import type { Haptics } from '@/platform/haptics/Haptics';

export function useHaptics(): Haptics {
    return useAppServices().platform.haptics;
}
