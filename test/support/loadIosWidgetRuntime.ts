import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { version } from 'expo-widgets/package.json';

const PACKAGE_DIRECTORY = path.resolve('node_modules/expo-widgets');
const BUNDLE_PATH = path.resolve(`.cache/expo-widgets-${version}.js`);

/** Runs the command with which expo-widgets builds the widget extension's JavaScript in Xcode. */
function buildRuntimeBundle(): void {
    // Another Jest worker can be building at the same time.
    const outputPath = `${BUNDLE_PATH}.${process.pid}`;
    const options = [
        '--platform=ios',
        '--dev=false',
        '--skip-server',
        `--entry-file=${PACKAGE_DIRECTORY}/bundle/index.ts`,
        `--bundle-output=${outputPath}`
    ];
    execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export:embed', ...options], {
        env: {
            ...process.env,
            NODE_ENV: 'production',
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OVERRIDE_METRO_CONFIG: `${PACKAGE_DIRECTORY}/metro.config.js`
        }
    });
    renameSync(outputPath, BUNDLE_PATH);
}

/** Returns a function that renders a compiled layout to the JSON tree that the iOS widget extension draws. */
export function loadIosWidgetRuntime(): (layoutSource: string, props: object, environment: object) => string {
    if (!existsSync(BUNDLE_PATH)) {
        buildRuntimeBundle();
    }
    const context = createContext({});
    runInContext(readFileSync(BUNDLE_PATH, 'utf8'), context);
    return (layoutSource, props, environment) => {
        runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, context);
        return String(
            runInContext(`JSON.stringify(__expoWidgetRender(...${JSON.stringify([props, environment])}))`, context)
        );
    };
}
