/** Phones have no keyboard focus to restore. */
export function useRestoreFocus(): void {}
