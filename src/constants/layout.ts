export const radii = { tag: 6, iconSquare: 10, segment: 12, field: 14, card: 16, sheet: 24, round: 999 } as const;

export const spacing = { tight: 4, small: 8, gap: 10, card: 14, gutter: 16, section: 24 } as const;

export const sizes = {
    touchTarget: 44,
    row: 50,
    header: 56,
    addButton: 56,
    /** Bottom padding that lets a list scroll clear of the add button. */
    addButtonClearance: 88,
    maxFormWidth: 560,
    maxListWidth: 720
} as const;

export const breakpoints = { navigationRail: 768, twoPanes: 1000, tabletShortSide: 600 } as const;

export const ANIMATION_DURATION_MS = 180;
