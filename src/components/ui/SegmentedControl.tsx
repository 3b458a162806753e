import { View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useHaptics } from '@/hooks/ui/useHaptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: { value: Value; label: string }[];
    value: Value | null;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
    const styles = useStyles();
    const haptics = useHaptics();

    function selectValue(selectedValue: Value) {
        haptics.playSelection();
        onChange(selectedValue);
    }

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={styles.track}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        hitSlop={{ top: 5, bottom: 5 }}
                        onPress={() => selectValue(option.value)}
                        style={[styles.segment, isSelected && styles.selected]}
                    >
                        <Text
                            isCompact
                            numberOfLines={1}
                            weight={isSelected ? 'medium' : 'regular'}
                            tone={isSelected ? 'text' : 'textMuted'}
                            style={styles.label}
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: { flexDirection: 'row', padding: 3, borderRadius: radii.segment, backgroundColor: colors.surfaceMuted },
    segment: {
        flex: 1,
        minHeight: 34,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.tight,
        borderRadius: radii.segment - 3
    },
    selected: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
    label: { fontSize: 14 }
}));
