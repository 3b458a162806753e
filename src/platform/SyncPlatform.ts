export type SyncPlatform = Record<never, never>;
