import { z } from 'zod';

/** Build-time settings from app.config.ts. A feature whose setting is absent shows as unavailable. */
export const appConfigSchema = z.object({
    apiBaseUrl: z.url().optional(),
    googleClientId: z.string().optional()
});

export type AppConfig = z.infer<typeof appConfigSchema>;
