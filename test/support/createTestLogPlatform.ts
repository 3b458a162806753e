export function createTestLogPlatform() {
    return {};
}
