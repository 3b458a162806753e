export function createTestSyncPlatform() {
    return {};
}
