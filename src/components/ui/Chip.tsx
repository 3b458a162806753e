import { View } from 'react-native';

import { radii, sizes } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipFaceProps {
    label: string;
    icon?: IconName;
    /** Colours the icon, or adds a dot when there is no icon. */
    color?: string;
    isHighlighted?: boolean;
}

interface ChipProps extends ChipFaceProps {
    onPress: () => void;
    /** Makes the chip a checkbox with this state; without it the chip is a button. */
    isSelected?: boolean;
    accessibilityLabel?: string;
}

/** The appearance of a chip, for controls that supply their own press handling. */
export function ChipFace({ label, icon, color, isHighlighted }: ChipFaceProps) {
    const styles = useStyles();
    const tone = isHighlighted ? 'accentText' : 'text';
    return (
        <View style={[styles.face, isHighlighted && styles.highlighted]}>
            {icon ? (
                <Icon
                    name={icon}
                    size={14}
                    tone={tone}
                    color={color}
                />
            ) : (
                color && <ColorDot color={color} />
            )}
            <Text
                numberOfLines={1}
                variant="secondary"
                weight={isHighlighted ? 'medium' : 'regular'}
                tone={tone}
                style={styles.label}
            >
                {label}
            </Text>
        </View>
    );
}

export function Chip({ onPress, isSelected, accessibilityLabel, ...faceProps }: ChipProps) {
    const styles = useStyles();
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={accessibilityLabel ?? faceProps.label}
            onPress={onPress}
            style={styles.target}
        >
            <ChipFace
                isHighlighted={isSelected}
                {...faceProps}
            />
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.round },
    face: {
        minWidth: sizes.touchTarget,
        maxWidth: 240,
        minHeight: 32,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 12,
        borderWidth: 1,
        borderRadius: radii.round,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    highlighted: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
    label: { flexShrink: 1 }
}));
