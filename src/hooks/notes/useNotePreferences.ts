import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';

export function useNotePreferences() {
    const { preferencesStore } = useAppServices().notes;
    return { ...useStore(preferencesStore), updatePreferences: preferencesStore.setState };
}
