import { useAppServices } from '@/hooks/useAppServices';

import { useMediaFile } from './useMediaFile';

/** Returns a URI for expo-image: undefined while reading, and null for no key or a file that has not arrived. */
export function useMediaUri(key: string | null): string | null | undefined {
    return useMediaFile('uri', key, useAppServices().sync.media.getFileUri);
}
