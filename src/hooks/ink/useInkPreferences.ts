import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';

export function useInkPreferences() {
    const { inkPreferencesStore } = useAppServices().notes;
    return { preferences: useStore(inkPreferencesStore), updatePreferences: inkPreferencesStore.setState };
}
