/** Colours of categories, subjects and icons. They are the same in light and dark mode. */
export const palette = {
    red: '#e74c3c',
    blue: '#3498db',
    green: '#2ecc71',
    amber: '#f39c12',
    purple: '#9b59b6',
    teal: '#1abc9c',
    orange: '#e67e22',
    slate: '#5d7c99'
} as const;

export type PaletteColorName = keyof typeof palette;

export const paletteColorNames: PaletteColorName[] = [
    'red',
    'orange',
    'amber',
    'green',
    'teal',
    'blue',
    'purple',
    'slate'
];

/** Colour of a record whose category is unset or deleted. */
export const UNCATEGORIZED_COLOR = palette.slate;
