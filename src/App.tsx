import { Kanit_400Regular } from '@expo-google-fonts/kanit/400Regular';
import { Kanit_500Medium } from '@expo-google-fonts/kanit/500Medium';
import { Kanit_600SemiBold } from '@expo-google-fonts/kanit/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppThemeProvider } from '@/components/app/AppThemeProvider';
import { CategoriesProvider } from '@/components/app/CategoriesProvider';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { FailureScreen, getStartupFailure } from '@/components/app/FailureScreen';
import { iconFonts } from '@/components/ui/Icon';
import { AppServicesContext } from '@/hooks/useAppServices';
import { useAppStartup } from '@/hooks/useAppStartup';
import { i18n } from '@/lib/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/PlatformServices';

void SplashScreen.preventAutoHideAsync();

const fonts = { Kanit_400Regular, Kanit_500Medium, Kanit_600SemiBold, ...iconFonts };

export function App({ platform }: { platform: PlatformServices }) {
    const [areFontsLoaded, fontError] = useFonts(fonts);
    const { startup, retryStartup } = useAppStartup(platform);
    // If the fonts fail to load, the app opens with the system font.
    const isReady = startup.status !== 'loading' && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <I18nextProvider i18n={i18n}>
            {startup.status === 'failed' ? (
                <FailureScreen
                    failure={getStartupFailure(startup.error)}
                    onRetry={retryStartup}
                />
            ) : (
                <GestureHandlerRootView>
                    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                        <KeyboardProvider>
                            <AppServicesContext value={startup.services}>
                                <QueryClientProvider client={startup.services.queryClient}>
                                    <ErrorBoundary onReset={() => startup.services.queryClient.clear()}>
                                        <AppThemeProvider>
                                            <CategoriesProvider>
                                                <RootNavigator />
                                            </CategoriesProvider>
                                        </AppThemeProvider>
                                    </ErrorBoundary>
                                </QueryClientProvider>
                            </AppServicesContext>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            )}
        </I18nextProvider>
    );
}
