/** Writes a handled error to the device log. `operation` names what failed, such as "Saving a record". */
export function logError(operation: string, error: unknown): void {
    console.error(`${operation} failed:`, error);
}
