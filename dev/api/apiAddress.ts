/** The dev API listens on the port after the app's, so that the app can derive its address from its own. */
export function getApiPort(appPort: number): number {
    return appPort + 1;
}
