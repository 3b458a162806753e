/** `undetermined` means that a request shows the system's prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
    /** Never prompts. */
    getPermission: () => Promise<PermissionStatus>;
    requestPermission: () => Promise<PermissionStatus>;
}

/** Android reports a permission that was never requested as denied, so `canAskAgain` decides and not `status`. */
export function convertPermissionResponse({
    granted,
    canAskAgain
}: {
    granted: boolean;
    canAskAgain: boolean;
}): PermissionStatus {
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}
