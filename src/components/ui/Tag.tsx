import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';

import { Text } from './Text';

export function Tag({ label, color }: { label: string; color: string }) {
    const tint = getTint(useTheme(), color);
    return (
        <Text
            isCompact
            numberOfLines={1}
            variant="caption"
            weight="medium"
            color={tint.foreground}
            style={[styles.tag, { backgroundColor: tint.background }]}
        >
            {label}
        </Text>
    );
}

const styles = StyleSheet.create({
    tag: {
        maxWidth: 140,
        flexShrink: 0,
        overflow: 'hidden',
        paddingHorizontal: spacing.small,
        paddingVertical: 2,
        borderRadius: radii.tag
    }
});
