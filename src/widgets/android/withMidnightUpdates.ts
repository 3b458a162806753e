import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';

import { ANDROID_WIDGET_PACKAGE, widgetNames } from '../../constants/widgetNames';

const BASE_CLASS_FILE = 'MidnightWidgetProvider.java';

/** Makes each provider class that react-native-android-widget generates extend `MidnightWidgetProvider`. */
const withMidnightUpdates: ConfigPlugin = (config) =>
    withFinalizedMod(config, [
        'android',
        (modConfig) => {
            const directory = path.join(
                modConfig.modRequest.platformProjectRoot,
                'app/src/main/java',
                ...ANDROID_WIDGET_PACKAGE.split('.')
            );
            copyFileSync(path.join(__dirname, BASE_CLASS_FILE), path.join(directory, BASE_CLASS_FILE));
            for (const name of widgetNames) {
                const filePath = path.join(directory, `${name}.java`);
                writeFileSync(
                    filePath,
                    readFileSync(filePath, 'utf8').replace('extends RNWidgetProvider', 'extends MidnightWidgetProvider')
                );
            }
            return modConfig;
        }
    ]);

// Expo loads a plugin file by its default export.
export default withMidnightUpdates;
