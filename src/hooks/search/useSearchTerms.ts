import { useEffect, useMemo, useState } from 'react';

import { parseSearchTerms } from '@/domain/search/normalizeSearchText';

/** Each search scans its tables, so keystrokes within this interval share one. */
const DEBOUNCE_MS = 120;

export function useSearchTerms(query: string): string[] {
    const [debouncedQuery, setDebouncedQuery] = useState(query);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [query]);
    return useMemo(() => parseSearchTerms(debouncedQuery), [debouncedQuery]);
}
