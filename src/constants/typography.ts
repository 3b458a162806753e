export const fontFamilies = {
    regular: 'Kanit_400Regular',
    medium: 'Kanit_500Medium',
    semibold: 'Kanit_600SemiBold'
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
    display: { fontSize: 30, lineHeight: 38, fontFamily: fontFamilies.semibold },
    title: { fontSize: 22, lineHeight: 30, fontFamily: fontFamilies.semibold },
    heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.medium },
    body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
    secondary: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
    caption: { fontSize: 11, lineHeight: 15, fontFamily: fontFamilies.regular },
    cell: { fontSize: 10, lineHeight: 14, fontFamily: fontFamilies.regular }
} as const;

export type TextVariant = keyof typeof textVariants;

/** The largest system font scale applied in grids and bars, whose cells cannot grow. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
