import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search/SearchField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { sizes, spacing } from '@/constants/layout';
import type { SearchKind } from '@/domain/search/SearchResult';
import { useSearchTerms } from '@/hooks/search/useSearchTerms';

export function SearchScreen() {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const [selectedKind, setSelectedKind] = useState<SearchKind | null>(null);
    const terms = useSearchTerms(query);
    return (
        <StackScreen title={t('common.search')}>
            <View style={styles.column}>
                <View style={styles.filters}>
                    <SearchField
                        autoFocus
                        label={t('search.field')}
                        value={query}
                        onChange={setQuery}
                    />
                    {selectedKind && (
                        <ChipRow label={t('search.filter')}>
                            <Chip
                                isSelected
                                icon="x"
                                label={t(`search.kinds.${selectedKind}`)}
                                onPress={() => setSelectedKind(null)}
                            />
                        </ChipRow>
                    )}
                </View>
                <SearchResultList
                    key={selectedKind}
                    terms={terms}
                    selectedKind={selectedKind}
                    onSelectKind={setSelectedKind}
                />
            </View>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: sizes.maxListWidth, alignSelf: 'center' },
    filters: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: spacing.tight }
});
