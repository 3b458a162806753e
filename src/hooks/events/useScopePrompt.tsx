import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SeriesScope } from '@/schemas/events/event';

const scopeIcons = { this: 'calendar', following: 'chevrons-right', all: 'repeat' } as const;

interface ScopeRequest {
    scopes: readonly SeriesScope[];
    resolve: (scope: SeriesScope | null) => void;
}

/** Asks which occurrences an edit or deletion applies to. The caller renders `scopeSheet`. */
export function useScopePrompt(title: string) {
    const { t } = useTranslation();
    const [request, setRequest] = useState<ScopeRequest | null>(null);

    /** Resolves to null if the user cancels. An event that does not repeat has no `scopes` and gets `all`. */
    async function requestScope(scopes: readonly SeriesScope[]): Promise<SeriesScope | null> {
        return scopes.length === 0 ? 'all' : new Promise((resolve) => setRequest({ scopes, resolve }));
    }

    function answerPrompt(scope: SeriesScope | null) {
        setRequest(null);
        request?.resolve(scope);
    }

    const scopeSheet = request && (
        <Sheet
            title={title}
            onClose={() => answerPrompt(null)}
        >
            <RowCard>
                {request.scopes.map((scope) => (
                    <ListRow
                        key={scope}
                        icon={scopeIcons[scope]}
                        title={t(`events.scopes.${scope}`)}
                        hasChevron={false}
                        onPress={() => answerPrompt(scope)}
                    />
                ))}
            </RowCard>
        </Sheet>
    );
    return { requestScope, scopeSheet };
}
