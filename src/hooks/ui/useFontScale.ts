import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';

export function useFontScale() {
    const { fontScale } = useWindowDimensions();
    return {
        fontScale,
        /** The scale of text that has `isCompact`. */
        compactFontScale: clamp(fontScale, 1, COMPACT_FONT_SCALE_LIMIT),
        /** Parts that stand side by side wrap or stack. */
        hasLargeText: fontScale > COMPACT_FONT_SCALE_LIMIT
    };
}
