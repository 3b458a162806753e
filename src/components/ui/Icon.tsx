import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import type { ThemeColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

type FeatherIconName = keyof typeof Feather.glyphMap;

/** A Feather icon, or a Material Community icon where Feather has none. */
export type IconName = FeatherIconName | keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFonts = { ...Feather.font, ...MaterialCommunityIcons.font };

interface IconProps {
    name: IconName;
    size?: number;
    tone?: ThemeColorName;
    /** A colour that comes from data. It overrides `tone`. */
    color?: string;
}

function isFeatherIcon(name: IconName): name is FeatherIconName {
    return name in Feather.glyphMap;
}

/** Icons are decorative: the control or text beside one carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'textMuted', color }: IconProps) {
    const { colors } = useTheme();
    const props = { size, color: color ?? colors[tone], 'aria-hidden': true };
    return isFeatherIcon(name) ? (
        <Feather
            name={name}
            {...props}
        />
    ) : (
        <MaterialCommunityIcons
            name={name}
            {...props}
        />
    );
});
