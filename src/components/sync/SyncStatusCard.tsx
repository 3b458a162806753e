export function SyncStatusCard() {
    return null;
}
