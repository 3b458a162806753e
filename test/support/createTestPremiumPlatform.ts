export function createTestPremiumPlatform() {
    return {};
}
