import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

export function StepHeading({ icon, title, message }: { icon: IconName; title: string; message: string }) {
    return (
        <View style={styles.heading}>
            <IconSquare
                icon={icon}
                size={64}
            />
            <Text
                role="heading"
                variant="title"
                style={[styles.text, styles.title]}
            >
                {title}
            </Text>
            <Text
                tone="textMuted"
                style={styles.text}
            >
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.tight, paddingTop: spacing.small, paddingBottom: spacing.card },
    title: { marginTop: spacing.gap },
    text: { width: '100%', maxWidth: 320, textAlign: 'center' }
});
