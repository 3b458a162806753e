import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

/** A virtualized list that fills a screen and scrolls clear of the add button and the home bar. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            // An item added at the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
                paddingTop: spacing.tight,
                paddingBottom: insets.bottom + sizes.addButtonClearance
            }}
            {...props}
        />
    );
}
