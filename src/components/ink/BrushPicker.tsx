import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { useInkPreferences } from '@/hooks/ink/useInkPreferences';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { brushSizes, type InkTool } from '@/schemas/ink/inkPreferences';

const inkColorNames = ['red', 'blue', 'green', 'amber', 'purple'] as const;
const dotSizes = { fine: 5, medium: 9, broad: 14 };

interface DotOptionProps {
    label: string;
    color: string;
    size: number;
    isSelected: boolean;
    isDisabled: boolean;
    onSelect: () => void;
}

function DotOption({ label, color, size, isSelected, isDisabled, onSelect }: DotOptionProps) {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onSelect}
            style={styles.target}
        >
            <View style={[styles.ring, isSelected && { borderColor: color }]}>
                <ColorDot
                    color={color}
                    size={size}
                />
            </View>
        </Touchable>
    );
}

/** The colour and width of `tool`. */
export function BrushPicker({ tool }: { tool: InkTool }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const { preferences, updatePreferences } = useInkPreferences();
    const colorKey = tool === 'highlighter' ? 'highlighterColor' : 'penColor';
    const colorOptions = [
        { label: t('ink.defaultColor'), value: null },
        ...inkColorNames.map((name) => ({ label: t(`common.colors.${name}`), value: palette[name] }))
    ];
    return (
        <View style={styles.picker}>
            <View
                role="radiogroup"
                aria-label={t('common.color')}
                style={styles.group}
            >
                {colorOptions.map(({ label, value }) => (
                    <DotOption
                        key={label}
                        label={label}
                        color={value ?? colors.text}
                        size={20}
                        isSelected={value === preferences[colorKey]}
                        isDisabled={tool === 'eraser'}
                        onSelect={() => updatePreferences({ [colorKey]: value })}
                    />
                ))}
            </View>
            <View
                role="radiogroup"
                aria-label={t('ink.width')}
                style={styles.group}
            >
                {brushSizes.map((size) => (
                    <DotOption
                        key={size}
                        label={t(`ink.sizes.${size}`)}
                        color={colors.textMuted}
                        size={dotSizes[size]}
                        isSelected={size === preferences.size}
                        isDisabled={tool === 'eraser'}
                        onSelect={() => updatePreferences({ size })}
                    />
                ))}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    group: { flexDirection: 'row' },
    target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 7, borderRadius: radii.round },
    ring: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: radii.round,
        borderColor: colors.surface
    }
}));
