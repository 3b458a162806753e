export type PremiumPlatform = Record<never, never>;
