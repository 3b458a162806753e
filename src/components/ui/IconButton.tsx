import { View } from 'react-native';

import { radii, sizes } from '@/constants/layout';
import type { ThemeColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    variant?: 'filled' | 'plain' | 'selected';
    tone?: ThemeColorName;
    isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'filled', tone = 'text', isDisabled }: IconButtonProps) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.circle, styles[variant]]}>
                <Icon
                    name={icon}
                    size={variant === 'plain' ? 22 : 18}
                    tone={variant === 'selected' ? 'accentText' : tone}
                />
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 4, borderRadius: radii.round },
    circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
    filled: { backgroundColor: colors.surfaceMuted },
    selected: { backgroundColor: colors.accentSoft },
    plain: {}
}));
