// Generates the iOS and Android projects in a temporary directory, which needs no SDK, and checks their widget
// targets and permission texts. Usage: npx tsx dev/tools/checkNativeProjects.ts
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_WIDGET_PACKAGE, widgetNames } from '@/constants/widgetNames';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PROJECT_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'src'];
const APP_GROUP = 'group.app.fernday.planner';
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_WIDGETS = `${ANDROID_MAIN}/java/${ANDROID_WIDGET_PACKAGE.replaceAll('.', '/')}`;

const iosPermissionKeys = [
    'NSCalendarsFullAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSRemindersFullAccessUsageDescription'
];

/** For each generated file, the patterns that it must match. */
const expectedPatterns: [filePath: string, patterns: string[]][] = [
    ['ios/Fernday/Info.plist', iosPermissionKeys.map((key) => `<key>${key}</key>\\s*<string>Fernday `)],
    ['ios/Fernday/Fernday.entitlements', [APP_GROUP]],
    ['ios/Fernday.xcodeproj/project.pbxproj', ['ExpoWidgetsTarget.appex']],
    ['ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', [APP_GROUP]],
    ['ios/ExpoWidgetsTarget/index.swift', [...widgetNames]],
    ['ios/ExpoWidgetsTarget/TasksWidget.swift', ['systemMedium', 'accessoryRectangular']],
    ['ios/ExpoWidgetsTarget/MonthWidget.swift', ['systemSmall']],
    ['ios/ExpoWidgetsTarget/ExamWidget.swift', ['systemSmall', 'accessoryRectangular']],
    ['ios/ExpoWidgetsTarget/WeightWidget.swift', ['systemSmall', 'accessoryRectangular']],
    [`${ANDROID_MAIN}/AndroidManifest.xml`, ['READ_CALENDAR', 'USE_EXACT_ALARM', 'android:scheme="fernday"']],
    [`${ANDROID_MAIN}/assets/fonts/Kanit_400Regular.ttf`, []],
    [`${ANDROID_WIDGETS}/MidnightWidgetProvider.java`, [`package ${ANDROID_WIDGET_PACKAGE};`]]
];

for (const name of widgetNames) {
    expectedPatterns.push(
        [`${ANDROID_MAIN}/AndroidManifest.xml`, [`<receiver android:name=".widgets.${name}"`]],
        [`${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`, ['updatePeriodMillis="1800000"']],
        [`${ANDROID_WIDGETS}/${name}.java`, [`class ${name} extends MidnightWidgetProvider`]]
    );
}

function generateProjects(directory: string): void {
    for (const input of PROJECT_INPUTS) {
        cpSync(path.join(REPOSITORY_ROOT, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: directory,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'inherit'
    });
}

function listProblems(directory: string): string[] {
    return expectedPatterns.flatMap(([filePath, patterns]) => {
        if (!existsSync(path.join(directory, filePath))) {
            return `${filePath} was not generated`;
        }
        const content = readFileSync(path.join(directory, filePath), 'utf8');
        return patterns
            .filter((pattern) => !new RegExp(pattern).test(content))
            .map((pattern) => `${filePath} does not match /${pattern}/`);
    });
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fernday-prebuild-'));
try {
    generateProjects(outputDirectory);
    const problems = listProblems(outputDirectory);
    console.log(problems.join('\n') || 'The native projects have every widget target and permission text.');
    process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
    rmSync(outputDirectory, { recursive: true });
}
