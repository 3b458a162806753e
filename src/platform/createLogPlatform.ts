import { Platform } from 'react-native';

import type { LogPlatform } from './LogPlatform';
import { pedometerHealth } from './health/pedometerHealth';
import { systemPhotoPicker } from './photos/systemPhotoPicker';
import { systemPrinter } from './printing/systemPrinter';

export function createLogPlatform(): LogPlatform {
    return {
        // Android's pedometer counts only while the app is open, so it has no daily totals.
        health: Platform.OS === 'ios' ? pedometerHealth : null,
        photoPicker: systemPhotoPicker,
        printer: systemPrinter
    };
}
