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
