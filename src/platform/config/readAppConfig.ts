import Constants from 'expo-constants';

import { type AppConfig, appConfigSchema } from './AppConfig';

export function readAppConfig(): AppConfig {
    return appConfigSchema.parse(Constants.expoConfig?.extra ?? {});
}
