import { type ColorThemeName, getColorTheme, lightTheme, type Theme } from '@/constants/theme';
import { mixColors } from '@/lib/colors';
import type { WidgetDesign } from '@/schemas/premium/premiumSettings';
import type { WidgetPalette } from '@/schemas/widgets/widgetSnapshot';

const paperColors = {
    light: { background: '#f8f1e3', text: '#33291c', mutedText: '#6b5c47', accent: '#9a4a1e' },
    dark: { background: '#29231b', text: '#f3e9d7', mutedText: '#bcae96', accent: '#e8a878' }
};

function getBaseColors(design: WidgetDesign, colorTheme: ColorThemeName, mode: Theme['mode']) {
    const themes = getColorTheme(colorTheme);
    const { colors } = themes[design === 'midnight' ? 'dark' : mode];
    const textColors = { text: colors.text, mutedText: colors.textMuted, accent: colors.accentText };

    switch (design) {
        case 'classic':
            return { ...textColors, background: colors.surface };
        case 'tinted':
            return { ...textColors, background: colors.accentSoft };
        case 'midnight':
            return { ...textColors, background: '#000000' };
        case 'paper':
            return paperColors[mode];
        case 'bold': {
            const paleAccent = mixColors(colors.accent, colors.onFill, 0.25);
            return {
                background: colors.drawerHeaderBackground,
                text: colors.onFill,
                mutedText: paleAccent,
                accent: paleAccent
            };
        }
    }
}

export function getWidgetPalette(design: WidgetDesign, colorTheme: ColorThemeName, mode: Theme['mode']): WidgetPalette {
    const baseColors = getBaseColors(design, colorTheme, mode);
    const { accent, background } = baseColors;
    const { todayIndicator, onFill } = lightTheme.colors;
    const todayColors =
        design === 'classic' ? { today: todayIndicator, onToday: onFill } : { today: accent, onToday: background };
    return { ...baseColors, ...todayColors, accentSoft: mixColors(accent, background, 0.14) };
}
