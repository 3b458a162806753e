import { palette, paletteColorNames } from '@/constants/palette';

/** Derives a palette colour from an account id, so that a person has the same colour on every device. */
export function getPersonColor(userId: string): string {
    const index = Number.parseInt(userId.slice(0, 2), 16) % paletteColorNames.length;
    return palette[paletteColorNames[index] ?? 'slate'];
}
