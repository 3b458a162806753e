import { radii, sizes } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useHaptics } from '@/hooks/ui/useHaptics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface AddButtonProps {
    /** The accessible name. */
    label: string;
    onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps) {
    const styles = useStyles();
    const haptics = useHaptics();

    function handlePress() {
        haptics.playImpact();
        onPress();
    }

    return (
        <Touchable
            aria-label={label}
            onPress={handlePress}
            style={styles.button}
        >
            <Icon
                name="plus"
                size={26}
                tone="onAccent"
            />
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    button: {
        width: sizes.addButton,
        height: sizes.addButton,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: colors.accent,
        boxShadow: `0 6px 16px ${colors.accent}55`
    }
}));
