import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface EmptyStateProps {
    icon: IconName;
    /** Defaults to the accent. */
    iconColor?: string;
    title: string;
    message: string;
    action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Fills a screen or pane that has nothing to show, and offers the next step. */
export function EmptyState({ icon, iconColor, title, message, action }: EmptyStateProps) {
    return (
        <View style={styles.container}>
            <IconSquare
                icon={icon}
                color={iconColor}
                size={72}
            />
            <Text
                role="heading"
                variant="title"
                style={[styles.text, styles.spaced]}
            >
                {title}
            </Text>
            <Text
                tone="textMuted"
                style={styles.text}
            >
                {message}
            </Text>
            {action && (
                <Button
                    {...action}
                    style={styles.spaced}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        padding: spacing.section,
        paddingBottom: 56
    },
    text: { maxWidth: 300, textAlign: 'center' },
    spaced: { marginTop: spacing.gap }
});
