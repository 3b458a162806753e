import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants/layout';

export function useLayout() {
    const { width, height } = useWindowDimensions();
    return {
        /** A navigation rail replaces the bottom tabs, and dialogs replace sheets. */
        isWide: width >= breakpoints.navigationRail,
        hasTwoPanes: width >= breakpoints.twoPanes,
        isTablet: Math.min(width, height) >= breakpoints.tabletShortSide
    };
}
