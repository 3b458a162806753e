/** Only Android runs widget code inside the app's own JavaScript bundle. */
export function registerWidgets(): void {}
