import { ColorThemeScreen } from '@/screens/premium/ColorThemeScreen';
import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { WidgetDesignScreen } from '@/screens/premium/WidgetDesignScreen';

import { editorOptions } from './screenOptions';

export const premiumScreens = {
    Premium: { screen: PremiumScreen, linking: 'premium', options: editorOptions },
    ColorTheme: { screen: ColorThemeScreen, linking: 'settings/theme' },
    WidgetDesign: { screen: WidgetDesignScreen, linking: 'settings/widgets' }
};
