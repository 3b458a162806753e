export function BackupSettingsRows() {
    return null;
}
