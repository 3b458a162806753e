import type { ExpoConfig } from 'expo/config';

export const widgetPlugins: NonNullable<ExpoConfig['plugins']> = [];
