import { useState } from 'react';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ShowMoreRow } from '@/components/ui/ShowMoreRow';
import { palette } from '@/constants/palette';
import type { SharedItemType } from '@protocol/sharing';

const PAGE_SIZE = 10;

const itemIcons = {
    event: { icon: 'calendar', iconColor: palette.blue },
    timetable: { icon: 'grid', iconColor: palette.purple }
} as const;

export interface ShareListEntry {
    id: string;
    itemType: SharedItemType;
    title: string;
    subtitle: string;
    onPress: () => void;
}

export function ShareListCard({ entries }: { entries: ShareListEntry[] }) {
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    return (
        <RowCard>
            {entries.slice(0, visibleCount).map(({ id, itemType, ...rowProps }) => (
                <ListRow
                    key={id}
                    {...itemIcons[itemType]}
                    {...rowProps}
                />
            ))}
            {entries.length > visibleCount && <ShowMoreRow onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />}
        </RowCard>
    );
}
