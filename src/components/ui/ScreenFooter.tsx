import type { PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { ListColumn } from './ListColumn';

/** Holds a screen's main button above the home bar and the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <ListColumn style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>{children}</ListColumn>
        </KeyboardStickyView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    footer: { maxWidth: sizes.maxFormWidth, paddingTop: spacing.small, backgroundColor: colors.background }
}));
