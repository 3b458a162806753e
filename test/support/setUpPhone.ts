// Replaces third-party native modules, with each library's own mock where it has one.
import timers from 'node:timers';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual<object>('@gorhom/bottom-sheet/mock')
}));
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual<object>('./dateTimePickerMock'));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual<object>('react-native-keyboard-controller/jest')
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default
);

// React Native's Jest preset reports version 1000.0.0, which sends libraries down deprecated code paths.
const [major, minor] = reactNativeVersion.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// React Query's cache timers outlive a test and would keep Jest running.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
    setInterval: (callback, delay) => timers.setInterval(callback, delay).unref(),
    clearTimeout: (timer) => timers.clearTimeout(timer),
    clearInterval: (timer) => timers.clearInterval(timer)
});

beforeEach(() => {
    // The app runs on real timers and real SQLite, so it also renders between a test's steps; tests wait with findBy.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});
