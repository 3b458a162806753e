import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconHeading, type IconHeadingProps } from './IconHeading';

interface EmptyStateProps extends IconHeadingProps {
    action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills a screen or pane that has nothing to show, and offers the next step. */
export function EmptyState({ action, ...headingProps }: EmptyStateProps) {
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            <IconHeading {...headingProps} />
            {action && (
                <Button
                    {...action}
                    style={styles.action}
                />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.section,
        paddingBottom: 56
    },
    action: { minWidth: 140 }
});
