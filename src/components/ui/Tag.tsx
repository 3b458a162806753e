import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';

import { Text } from './Text';

export function Tag({ label, color }: { label: string; color: string }) {
    const tint = getTint(useTheme(), color);
    return (
        <View style={[styles.tag, { backgroundColor: tint.background }]}>
            <Text
                isCompact
                numberOfLines={1}
                variant="caption"
                weight="medium"
                color={tint.foreground}
            >
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { maxWidth: 140, paddingHorizontal: spacing.small, paddingVertical: 2, borderRadius: radii.tag }
});
