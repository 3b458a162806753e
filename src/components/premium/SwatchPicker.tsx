import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export interface Swatch<Value> {
    value: Value;
    name: string;
    fillColor: string;
    /** The colour of the check mark or lock on `fillColor`. */
    markColor: string;
    isLocked: boolean;
}

interface SwatchPickerProps<Value> {
    label: string;
    swatches: Swatch<Value>[];
    selectedValue: Value;
    columnCount: number;
    onSelect: (value: Value) => void;
}

export function SwatchPicker<Value>({
    label,
    swatches,
    selectedValue,
    columnCount,
    onSelect
}: SwatchPickerProps<Value>) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Card
            role="radiogroup"
            aria-label={label}
            style={styles.swatches}
        >
            {swatches.map(({ value, name, fillColor, markColor, isLocked }) => {
                const isSelected = value === selectedValue;
                return (
                    <Touchable
                        key={name}
                        role="radio"
                        aria-label={isLocked ? t('premium.locked', { name }) : name}
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        style={[styles.swatch, { width: `${Math.floor(100 / columnCount)}%` }]}
                    >
                        <View style={[styles.ring, isSelected && styles.selectedRing]}>
                            <View style={[styles.fill, { backgroundColor: fillColor }]}>
                                {(isLocked || isSelected) && (
                                    <Icon
                                        name={isLocked ? 'lock' : 'check'}
                                        size={16}
                                        color={markColor}
                                    />
                                )}
                            </View>
                        </View>
                        <Text
                            isCompact
                            numberOfLines={1}
                            variant="secondary"
                            tone={isSelected ? 'text' : 'textMuted'}
                        >
                            {name}
                        </Text>
                    </Touchable>
                );
            })}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    swatches: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        rowGap: spacing.gap,
        paddingHorizontal: spacing.tight
    },
    swatch: { alignItems: 'center', gap: 2 },
    ring: { padding: 2, borderWidth: 2, borderRadius: radii.round, borderColor: 'transparent' },
    selectedRing: { borderColor: colors.accentText },
    fill: {
        width: 42,
        height: 42,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.round,
        borderColor: `${colors.text}22`
    }
}));
