import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RowCard } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { breakpoints, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { InkTool } from '@/schemas/ink/inkPreferences';
import type { InkEditor } from '@/services/ink/InkEditor';

import { InkPage } from './InkPage';
import { InkToolbar } from './InkToolbar';

/** The toolbar and the page, in a card or over the whole screen. */
export function EditableInkPage({ editor }: { editor: InkEditor }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const [tool, setTool] = useState<InkTool>('pen');
    const [isFullScreen, setIsFullScreen] = useState(false);
    const toolbar = (
        <InkToolbar
            editor={editor}
            tool={tool}
            isFullScreen={isFullScreen}
            onSelectTool={setTool}
            onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        />
    );
    const page = (
        <InkPage
            editor={editor}
            tool={tool}
        />
    );

    if (!isFullScreen) {
        return (
            <RowCard>
                {toolbar}
                {page}
            </RowCard>
        );
    }
    return (
        <Overlay onDismiss={() => setIsFullScreen(false)}>
            <SafeAreaView
                role="dialog"
                aria-label={t('ink.title')}
                style={styles.fullScreen}
            >
                {toolbar}
                <ScrollView
                    tabIndex={0}
                    style={styles.scroller}
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.paper}>{page}</View>
                </ScrollView>
            </SafeAreaView>
        </Overlay>
    );
}

const useStyles = createThemedStyles((colors) => ({
    fullScreen: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
    scroller: { backgroundColor: colors.background },
    // The margins scroll the page when fingers draw.
    content: { alignItems: 'center', paddingVertical: spacing.gutter, paddingHorizontal: 2 * spacing.gutter },
    paper: { width: '100%', maxWidth: breakpoints.twoPanes, borderWidth: 1, borderColor: colors.border }
}));
