import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useLayout } from '@/hooks/ui/useLayout';

/** Shows `detail` beside `children` where there is room. `children` stay mounted when the window is resized. */
export function SplitView({ detail, children }: { detail: ReactNode; children: ReactNode }) {
    const styles = useStyles();
    const { hasTwoPanes } = useLayout();
    return (
        <View style={styles.panes}>
            <View style={styles.main}>{children}</View>
            {hasTwoPanes && detail && <View style={styles.detail}>{detail}</View>}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    panes: { flex: 1, flexDirection: 'row' },
    main: { flex: 1 },
    detail: {
        width: '44%',
        maxWidth: 720,
        borderLeftWidth: 1,
        borderLeftColor: colors.border,
        backgroundColor: colors.background
    }
}));
