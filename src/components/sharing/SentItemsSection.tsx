import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { palette } from '@/constants/palette';
import { listSharedItems, type SharedItem, sharedItemTables } from '@/database/sharing/sharedItemRepository';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';

import { ShareSheet } from './ShareControls';
import { ShareListCard } from './ShareListCard';

export function SentItemsSection() {
    const { t } = useTranslation();
    const items = useDatabaseQuery({ queryKey: ['sharedItems'], tables: sharedItemTables, query: listSharedItems });
    const [openItem, setOpenItem] = useState<SharedItem | null>(null);
    if (!items) {
        return null;
    }

    function formatSubtitle({ peerNames, isPending, isRejected }: SharedItem) {
        return isRejected
            ? t('sharing.items.rejected')
            : t(isPending ? 'sharing.items.pending' : 'sharing.items.peers', { names: peerNames.join(', ') });
    }

    const entries = items.map((item) => ({
        id: item.itemId,
        itemType: item.itemType,
        title: item.title ?? t(`sharing.items.${item.itemType}`),
        subtitle: formatSubtitle(item),
        onPress: () => setOpenItem(item)
    }));
    return (
        <>
            <SectionTitle title={t('sharing.items.title')} />
            {entries.length > 0 ? (
                <ShareListCard entries={entries} />
            ) : (
                <RowCard>
                    <ListRow
                        icon="share-2"
                        iconColor={palette.slate}
                        title={t('sharing.items.empty')}
                        subtitle={t('sharing.items.emptyHint')}
                    />
                </RowCard>
            )}
            {openItem && (
                <ShareSheet
                    item={openItem}
                    onClose={() => setOpenItem(null)}
                />
            )}
        </>
    );
}
