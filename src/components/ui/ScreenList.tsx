import { FlatList, type FlatListProps, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

import { KeyboardAwareScroller } from './KeyboardAwareScroller';

/** In heights of the list: the visible one and two on each side. */
const WINDOW_SIZE = 5;

// Without it every rendered row renders again with each new batch. React Native's TypeScript types omit the prop.
const memoizationProps = { strictMode: true };

function renderScroller(props: ScrollViewProps) {
    return (
        <KeyboardAwareScroller
            bottomOffset={spacing.section}
            {...props}
        />
    );
}

/**
 * A virtualized list that fills a screen and scrolls clear of the add button, the home bar and the keyboard.
 * It is not a FlashList, which throws when a layout event arrives after its data has shrunk, as during a search.
 */
export function ScreenList<Item>(props: FlatListProps<Item>) {
    const insets = useSafeAreaInsets();
    return (
        <FlatList
            {...memoizationProps}
            windowSize={WINDOW_SIZE}
            // Android would detach a focused input that scrolls out of view, which closes the keyboard.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            renderScrollComponent={renderScroller}
            contentContainerStyle={{
                paddingTop: spacing.tight,
                paddingBottom: insets.bottom + sizes.addButtonClearance
            }}
            {...props}
        />
    );
}
