import type { ReactNode } from 'react';
import Sortable from 'react-native-sortables';

import { sizes } from '@/constants/layout';
import { useHaptics } from '@/hooks/ui/useHaptics';

interface SortableRowsProps<Item> {
    items: Item[];
    getKey: (item: Item) => string;
    /** Each row must contain a `ReorderHandle`. */
    renderRow: (item: Item, index: number) => ReactNode;
    onMove: (fromIndex: number, toIndex: number) => void;
}

export function SortableRows<Item>({ items, getKey, renderRow, onMove }: SortableRowsProps<Item>) {
    const haptics = useHaptics();
    return (
        <Sortable.Grid
            customHandle
            data={items}
            keyExtractor={getKey}
            activeItemScale={1}
            inactiveItemOpacity={1}
            dragActivationDelay={0}
            // Activation takes a frame, in which a quick drag exceeds the default of 5 points and is cancelled.
            dragActivationFailOffset={sizes.touchTarget}
            enableActiveItemSnap={false}
            itemEntering={null}
            itemExiting={null}
            overDrag="none"
            onDragStart={() => haptics.playImpact()}
            onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
            renderItem={({ item, index }) => renderRow(item, index)}
        />
    );
}
