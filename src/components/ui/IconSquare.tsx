import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getTint } from '@/lib/colors';

import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 32;

interface IconSquareProps {
    icon: IconName;
    /** Defaults to the accent. */
    color?: string;
    size?: number;
}

export function IconSquare({ icon, color, size = DEFAULT_SIZE }: IconSquareProps) {
    const theme = useTheme();
    const tint = getTint(theme, color ?? theme.colors.accent);
    const borderRadius = (radii.iconSquare * size) / DEFAULT_SIZE;
    return (
        <View style={[styles.square, { width: size, height: size, borderRadius, backgroundColor: tint.background }]}>
            <Icon
                name={icon}
                size={size / 2}
                color={tint.foreground}
            />
        </View>
    );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
