import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

function KeyboardAwareScroller(props: ScrollViewProps) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={spacing.section}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}

/** A virtualized list that fills a screen and scrolls clear of the add button, the home bar and the keyboard. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            // An item added at the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}

            renderScrollComponent={KeyboardAwareScroller}
            contentContainerStyle={{
                paddingTop: spacing.tight,
                paddingBottom: insets.bottom + sizes.addButtonClearance
            }}
            {...props}
        />
    );
}
