export function AccountSettingsRows() {
    return null;
}
