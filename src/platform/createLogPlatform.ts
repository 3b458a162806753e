import type { LogPlatform } from './LogPlatform';

export function createLogPlatform(): LogPlatform {
    return {};
}
