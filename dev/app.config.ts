// Lets this file import the root's TypeScript config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

// Plugins and icons apply to the native build, which is made from the root.
const config: ExpoConfig = {
    ...rootConfig,
    icon: undefined,
    android: undefined,
    plugins: [],
    web: { output: 'single' }
};

export default config;
