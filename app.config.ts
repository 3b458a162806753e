// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { widgetPlugins } from './src/widgets/widgetPlugins';

const environment: Record<string, string | undefined> = process.env;

const APPLICATION_ID = 'app.fernday.planner';
const ACCENT_COLOR = '#2ecc71';

const config: ExpoConfig = {
    name: 'Fernday',
    slug: 'fernday',
    version: '1.0.0',
    scheme: 'fernday',
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false }
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: ACCENT_COLOR
        },
        permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM']
    },
    web: { output: 'single', favicon: './assets/mark.png' },
    experiments: { reactCompiler: true },
    plugins: [
        'expo-font',
        'expo-localization',
        'expo-sqlite',
        'expo-web-browser',
        '@react-native-community/datetimepicker',
        [
            'expo-splash-screen',
            {
                image: './assets/mark.png',
                imageWidth: 112,
                backgroundColor: '#ffffff',
                dark: { backgroundColor: '#1a1a1a' }
            }
        ],
        // The library's backup rules would exclude the database and media from Android's automatic backup.
        ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
        [
            'expo-image-picker',
            {
                photosPermission: 'Fernday adds the photos you choose to your daily log.',
                cameraPermission: 'Fernday uses the camera to add a photo to your daily log.',
                microphonePermission: false
            }
        ],
        ['expo-sensors', { motionPermission: 'Fernday reads your step count to fill in your daily log.' }],
        [
            'expo-calendar',
            {
                calendarPermission: 'Fernday shows and edits the events in your calendars.',
                remindersPermission: 'Fernday shows and edits your reminders beside your calendar.'
            }
        ],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
        ...widgetPlugins
    ],
    extra: {
        apiBaseUrl: environment.API_BASE_URL,
        googleClientId: environment.GOOGLE_CLIENT_ID
    }
};

export default config;
