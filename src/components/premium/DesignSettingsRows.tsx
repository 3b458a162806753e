export function DesignSettingsRows() {
    return null;
}
