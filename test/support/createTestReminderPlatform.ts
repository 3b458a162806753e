export function createTestReminderPlatform() {
    return {};
}
