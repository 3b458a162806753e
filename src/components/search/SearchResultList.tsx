import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/constants/layout';
import type { SearchKind } from '@/domain/search/SearchResult';
import { useSearchGroups } from '@/hooks/search/useSearchGroups';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
    terms: string[];
    /** Null lists every kind. */
    selectedKind: SearchKind | null;
    onSelectKind: (kind: SearchKind) => void;
}

export function SearchResultList({ terms, selectedKind, onSelectKind }: SearchResultListProps) {
    const { t } = useTranslation();
    const { groups, matchedTerms, loadMore } = useSearchGroups(terms, selectedKind);
    // A row without a result is the heading of its group.
    const rows = groups.flatMap((group) => [null, ...group.results].map((result) => ({ group, result })));
    const emptyState = matchedTerms.length > 0 ? 'noResults' : 'prompt';
    return (
        <ScreenList
            keyboardDismissMode="on-drag"
            data={rows}
            keyExtractor={({ group, result }) => `${group.kind}:${result?.id}`}

            renderItem={({ item: { group, result } }) =>
                result ? (
                    <SearchResultRow
                        kind={group.kind}
                        result={result}
                        terms={matchedTerms}
                    />
                ) : (
                    <View style={styles.heading}>
                        <SectionTitle title={t(`search.kinds.${group.kind}`)}>
                            {group.hasMore && !selectedKind && (
                                <TextButton
                                    variant="secondary"
                                    label={t('search.seeAll')}
                                    onPress={() => onSelectKind(group.kind)}
                                />
                            )}
                        </SectionTitle>
                    </View>
                )
            }
            ListEmptyComponent={
                <View style={styles.empty}>
                    <EmptyState
                        icon="search"
                        title={t(`search.${emptyState}.title`)}
                        message={t(`search.${emptyState}.message`)}
                    />
                </View>
            }
            onEndReached={loadMore}
        />
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.gutter },
    empty: { paddingTop: spacing.section }
});
