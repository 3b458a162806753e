import { StyleSheet, View } from 'react-native';

import { getPersonColor } from '@/domain/sharing/getPersonColor';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';

import { Text } from './Text';

interface AvatarProps {
    userId: string;
    name: string;
    size?: number;
}

/** A person's initial on their colour. It is decorative: the name stands beside it. */
export function Avatar({ userId, name, size = 32 }: AvatarProps) {
    const tint = getTint(useTheme(), getPersonColor(userId));
    const [initial = '?'] = name;
    return (
        <View
            aria-hidden
            style={[
                styles.circle,
                { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background }
            ]}
        >
            <Text
                allowFontScaling={false}
                weight="semibold"
                color={tint.foreground}
                style={{ fontSize: size * 0.44, lineHeight: size * 0.66 }}
            >
                {initial.toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
