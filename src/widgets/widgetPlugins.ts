// app.config.ts loads this file in Node, where the `@/` alias does not resolve.
import type { ExpoConfig } from 'expo/config';
import type { WidgetFamily } from 'expo-widgets';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { MINUTE_MS } from '../constants/time';
import { ANDROID_WIDGET_PACKAGE, type WidgetName, widgetNames } from '../constants/widgetNames';
import { widgets } from '../locales/en/widgets';

const lockScreenFamilies: WidgetFamily[] = ['accessoryRectangular', 'accessoryInline'];

const iosFamilies: Record<WidgetName, WidgetFamily[]> = {
    TasksWidget: ['systemSmall', 'systemMedium', 'systemLarge', ...lockScreenFamilies],
    MonthWidget: ['systemSmall'],
    ExamWidget: ['systemSmall', ...lockScreenFamilies],
    WeightWidget: ['systemSmall', ...lockScreenFamilies]
};

const iosOptions = {
    bundleIdentifier: 'app.fernday.planner.widgets',
    groupIdentifier: 'group.app.fernday.planner',
    widgets: widgetNames.map((name) => ({
        name,
        displayName: widgets.names[name],
        description: widgets.descriptions[name],
        ios: { supportedFamilies: iosFamilies[name] }
    }))
};

const androidOptions: WithAndroidWidgetsParams = {
    fonts: ['400Regular', '500Medium', '600SemiBold'].map(
        (style) => `./node_modules/@expo-google-fonts/kanit/${style}/Kanit_${style}.ttf` as const
    ),
    widgets: widgetNames.map((name) => ({
        name,
        packageName: ANDROID_WIDGET_PACKAGE,
        label: widgets.names[name],
        description: widgets.descriptions[name],
        minWidth: name === 'TasksWidget' ? '250dp' : '130dp',
        minHeight: '130dp',
        targetCellWidth: name === 'TasksWidget' ? 4 : 2,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: 30 * MINUTE_MS
    }))
};

export const widgetPlugins: NonNullable<ExpoConfig['plugins']> = [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
    './src/widgets/android/withMidnightUpdates.ts'
];
