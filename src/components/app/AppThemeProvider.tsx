import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { getColorTheme } from '@/constants/theme';
import { usePremium } from '@/hooks/premium/usePremium';
import { useSetting } from '@/hooks/settings/useSetting';
import { ThemeContext } from '@/hooks/ui/useTheme';

export function AppThemeProvider({ children }: PropsWithChildren) {
    const preference = useSetting('theme');
    const systemScheme = useColorScheme();
    const colorTheme = usePremium((premium) => premium.colorTheme);
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

    useEffect(() => {
        // Native pickers and dialogs follow this override; browsers have no equivalent.
        if (Platform.OS !== 'web') {
            Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
        }
    }, [preference]);

    return (
        <ThemeContext value={getColorTheme(colorTheme)[isDark ? 'dark' : 'light']}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
        </ThemeContext>
    );
}
