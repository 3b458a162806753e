import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { GlobalCommands } from '@/components/app/GlobalCommands';
import { IncomingLinkHandler } from '@/components/app/IncomingLinkHandler';
import { OverlayHost } from '@/components/ui/overlays/OverlayHost';
import { useTheme } from '@/hooks/ui/useTheme';

import { HomeDrawer } from './HomeDrawer';
import { stackPresentation, Scene } from './Scene';
import { accountScreens } from './accountScreens';
import { logScreens } from './logScreens';
import { noteScreens } from './noteScreens';
import { plannerScreens } from './plannerScreens';
import { premiumScreens } from './premiumScreens';
import { reminderScreens } from './reminderScreens';
import { schoolScreens } from './schoolScreens';

const RootStack = createNativeStackNavigator({
    // From iOS 26 a swipe anywhere goes back by default, which would take swipes from pagers and the ink canvas.
    screenOptions: { headerShown: false, fullScreenGestureEnabled: false, presentation: stackPresentation },
    screenLayout: ({ children }) => <Scene>{children}</Scene>,
    layout: ({ children }) => (
        <OverlayHost>
            {children}
            <GlobalCommands />
            <IncomingLinkHandler />
        </OverlayHost>
    ),
    screens: {
        Home: HomeDrawer,
        ...plannerScreens,
        ...reminderScreens,
        ...logScreens,
        ...noteScreens,
        ...schoolScreens,
        ...accountScreens,
        ...premiumScreens
    }
});

type RootStackNavigator = typeof RootStack;

declare module '@react-navigation/core' {
    interface RootNavigator extends RootStackNavigator {}
}

const Navigation = createStaticNavigation(RootStack);

// `initialRouteName` puts the tabs beneath a screen that is opened by a link.
const linking = { prefixes: ['fernday://'], config: { initialRouteName: 'Home' } };

export function RootNavigator() {
    const { t } = useTranslation();
    const { mode, colors } = useTheme();

    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
    const navigationTheme = {
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background, card: colors.surface }
    };

    return (
        <Navigation
            theme={navigationTheme}
            linking={linking}
            documentTitle={{ formatter: () => t('common.appName') }}
        />
    );
}
