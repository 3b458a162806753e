import mapValues from 'lodash/mapValues';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ThemeColorName } from '@/constants/theme';
import {
    COMPACT_FONT_SCALE_LIMIT,
    fontFamilies,
    type FontWeight,
    type TextVariant,
    textVariants
} from '@/constants/typography';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    weight?: FontWeight;
    tone?: ThemeColorName;
    /** A colour that comes from data, such as a category's. It overrides `tone`. */
    color?: string;
    /** Limits the system font scale, for text in a grid or bar. */
    isCompact?: boolean;
}

export function Text({ variant = 'body', weight, tone = 'text', color, isCompact, style, ...props }: TextProps) {
    const toneStyles = useToneStyles();
    return (
        <NativeText
            maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE_LIMIT : undefined}
            style={[
                variantStyles[variant],
                weight && weightStyles[weight],
                color ? { color } : toneStyles[tone],
                style
            ]}
            {...props}
        />
    );
}

const useToneStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));

const variantStyles = StyleSheet.create(textVariants);

const weightStyles = StyleSheet.create({
    regular: { fontFamily: fontFamilies.regular },
    medium: { fontFamily: fontFamilies.medium },
    semibold: { fontFamily: fontFamilies.semibold }
});
