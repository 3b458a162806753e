import memoize from 'lodash/memoize';

import { mixColors } from '@/lib/colors';

const lightColors = {
    background: '#f5f6f8',
    surface: '#ffffff',
    surfaceMuted: '#eef0f3',
    surfaceRaised: '#ffffff',
    border: '#e6e8ec',
    borderStrong: '#c3c8d0',
    text: '#1a1a1a',
    textMuted: '#5f6672',
    accent: '#2ecc71',
    onAccent: '#06270f',
    accentText: '#14753c',
    accentSoft: '#e6f8ee',
    drawerHeaderBackground: '#2d6a4f',
    todayIndicator: '#d63a2b',
    todayBackground: '#fff5f5',
    danger: '#c62828',
    dangerSoft: '#fdecec',
    /** Text and icons on a saturated or dark fill. */
    onFill: '#ffffff',
    toastBackground: '#222222',
    backdrop: 'rgba(0, 0, 0, 0.45)'
};

export type ThemeColors = typeof lightColors;
export type ThemeColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
    ...lightColors,
    background: '#0d0d0d',
    surface: '#1a1a1a',
    surfaceMuted: '#262626',
    surfaceRaised: '#404040',
    border: '#2a2a2a',
    borderStrong: '#555555',
    text: '#f5f5f5',
    textMuted: '#a3a3a3',
    accentText: '#2ecc71',
    accentSoft: '#173324',
    drawerHeaderBackground: '#1b3028',
    todayBackground: '#2a1a19',
    danger: '#ff8577',
    dangerSoft: '#3a1f1c',
    toastBackground: '#333333',
    backdrop: 'rgba(0, 0, 0, 0.65)'
};

export interface Theme {
    mode: 'light' | 'dark';
    colors: ThemeColors;
}

export const lightTheme: Theme = { mode: 'light', colors: lightColors };
export const darkTheme: Theme = { mode: 'dark', colors: darkColors };

export const colorThemeNames = ['emerald', 'ocean', 'lavender', 'rose', 'sunset', 'graphite'] as const;
export type ColorThemeName = (typeof colorThemeNames)[number];

export const DEFAULT_COLOR_THEME = 'emerald';

/** `accent` is light enough to be text in dark mode, and `deepAccent` dark enough to be text in light mode. */
const premiumAccents: Record<
    Exclude<ColorThemeName, typeof DEFAULT_COLOR_THEME>,
    { accent: string; deepAccent: string }
> = {
    ocean: { accent: '#4db5f5', deepAccent: '#0f62a0' },
    lavender: { accent: '#b79cf7', deepAccent: '#6540bd' },
    rose: { accent: '#f98fb4', deepAccent: '#b0245a' },
    sunset: { accent: '#ffa24c', deepAccent: '#9e4a06' },
    graphite: { accent: '#aebacb', deepAccent: '#3a4657' }
};

export const getColorTheme = memoize((name: ColorThemeName): Record<Theme['mode'], Theme> => {
    if (name === DEFAULT_COLOR_THEME) {
        return { light: lightTheme, dark: darkTheme };
    }
    const { accent, deepAccent } = premiumAccents[name];
    const onAccent = mixColors(deepAccent, '#000000', 0.25);
    return {
        light: {
            mode: 'light',
            colors: {
                ...lightColors,
                accent,
                onAccent,
                accentText: deepAccent,
                accentSoft: mixColors(accent, lightColors.surface, 0.2),
                background: mixColors(accent, '#f9f9f9', 0.06),
                drawerHeaderBackground: deepAccent
            }
        },
        dark: {
            mode: 'dark',
            colors: {
                ...darkColors,
                accent,
                onAccent,
                accentText: accent,
                accentSoft: mixColors(accent, darkColors.surface, 0.15),
                drawerHeaderBackground: mixColors(deepAccent, darkColors.surface, 0.35)
            }
        }
    };
});
