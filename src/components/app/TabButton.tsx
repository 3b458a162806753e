import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/ui/useHaptics';

interface TabButtonProps {
    icon: IconName;
    label: string;
    /** Without it the control is a plain button. */
    isSelected?: boolean;
    onPress: () => void;
}

export function TabButton({ icon, label, isSelected, onPress }: TabButtonProps) {
    const haptics = useHaptics();
    const tone = isSelected ? 'accentText' : 'textMuted';

    function handlePress() {
        haptics.playSelection();
        onPress();
    }

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'tab'}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.button}
        >
            <Icon
                name={icon}
                size={22}
                tone={tone}
            />
            <Text
                isCompact
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                tone={tone}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: 54,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingTop: 4,
        outlineOffset: -2
    }
});
