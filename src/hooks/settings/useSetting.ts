import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';
import type { Settings } from '@/schemas/settings/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    return useStore(useAppServices().settingsStore, (settings) => settings[key]);
}

export function useUpdateSettings(): (fields: Partial<Settings>) => void {
    return useAppServices().settingsStore.setState;
}
