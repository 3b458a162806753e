import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import type { ThemeColors } from '@/constants/theme';

import { useTheme } from './useTheme';

/** Returns a hook for the style sheet of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: ThemeColors) => Styles
): () => Styles {
    const getStyles = memoize((colors: ThemeColors) => StyleSheet.create(buildStyles(colors)));
    return function useStyles() {
        return getStyles(useTheme().colors);
    };
}
