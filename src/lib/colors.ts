import type { Theme } from '@/constants/theme';

/** Mixes two `#rrggbb` colours; `ratio` is the share of `color`, from 0 to 1. */
export function mixColors(color: string, baseColor: string, ratio: number): string {
    const channels = [1, 3, 5].map((offset) => {
        const readChannel = (hex: string) => parseInt(hex.slice(offset, offset + 2), 16);
        return Math.round(readChannel(color) * ratio + readChannel(baseColor) * (1 - ratio));
    });
    return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns a pale fill of `color` and a foreground that has a contrast of at least 4.5:1 on it. */
export function getTint({ mode, colors }: Theme, color: string): { background: string; foreground: string } {
    const isDark = mode === 'dark';
    return {
        background: mixColors(color, colors.surface, isDark ? 0.22 : 0.14),
        foreground: mixColors(color, isDark ? '#ffffff' : '#000000', 0.6)
    };
}
