import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppServices } from '@/hooks/useAppServices';

/** Returns the result of `readContent` for `key`, and reads again when the file arrives. */
export function useMediaFile<Content>(
    contentName: string,
    key: string | null,
    readContent: (key: string) => Promise<Content | null>
): Content | null | undefined {
    const { media } = useAppServices().sync;
    const queryClient = useQueryClient();

    useEffect(() => {
        if (key !== null) {
            return media.watchFile(key, () => void queryClient.resetQueries({ queryKey: ['media', key] }));
        }
    }, [key, media, queryClient]);

    const { data } = useQuery({
        queryKey: ['media', key, contentName],
        queryFn: key === null ? skipToken : () => readContent(key),
        // The content of a key never changes, so only its absence goes stale.
        staleTime: (query) => (query.state.data === null ? 0 : Infinity),
        retry: false,
        throwOnError: true
    });
    return key === null ? null : data;
}
