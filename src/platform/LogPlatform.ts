export type LogPlatform = Record<never, never>;
