import sum from 'lodash/sum';

import { colorThemeNames, getColorTheme, type ThemeColorName } from '@/constants/theme';
import { getWidgetPalette } from '@/domain/widgets/getWidgetPalette';
import { widgetDesigns } from '@/schemas/premium/premiumSettings';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color: string): number {
    const weightedChannels = [0.2126, 0.7152, 0.0722].map((weight, index) => {
        const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    });
    return sum(weightedChannels);
}

/** Returns the pairs of a text colour and a background whose contrast is below 4.5:1. */
function listLowContrastPairs<Name extends string>(colors: Record<Name, string>, pairs: NoInfer<[Name, Name]>[]) {
    return pairs.filter((pair) => {
        const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
        return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
}

const themePairs: [ThemeColorName, ThemeColorName][] = [
    ['onAccent', 'accent'],
    ['accent', 'toastBackground'],
    ['onFill', 'drawerHeaderBackground'],
    ['onFill', 'todayIndicator']
];
for (const textName of ['text', 'textMuted', 'accentText', 'danger'] as const) {
    for (const backgroundName of ['background', 'surface', 'surfaceMuted', 'accentSoft'] as const) {
        themePairs.push([textName, backgroundName]);
    }
}

describe.each(colorThemeNames)('the %s theme', (themeName) => {
    it.each(['light', 'dark'] as const)('has legible text in %s mode', (mode) => {
        expect(listLowContrastPairs(getColorTheme(themeName)[mode].colors, themePairs)).toEqual([]);
    });

    it.each(['light', 'dark'] as const)('has legible widgets of every design in %s mode', (mode) => {
        const failures = widgetDesigns.flatMap((design) =>
            listLowContrastPairs(getWidgetPalette(design, themeName, mode), [
                ['text', 'background'],
                ['mutedText', 'background'],
                ['accent', 'background'],
                ['onToday', 'today']
            ]).map((pair) => [design, ...pair])
        );

        expect(failures).toEqual([]);
    });
});
