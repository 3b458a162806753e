import pickBy from 'lodash/pickBy';
import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>) {
    return z
        .string()
        .transform((list) => list.split(',').map((item) => item.trim()))
        .pipe(z.array(itemSchema));
}

const requiredTextSchema = z.string({ error: 'is required' });
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range');

const settingsSchema = z
    .object({
        DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
        SMTP_URL: requiredTextSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
        MAIL_FROM: requiredTextSchema.includes('@', 'must hold an email address'),
        MEDIA_DIRECTORY: requiredTextSchema,
        HOST: z.string().default('127.0.0.1'),
        PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
        PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')).optional(),
        ALLOWED_ORIGINS: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)).default([]),
        TRUST_PROXY: createListSchema(proxySchema).optional(),
        STORAGE_LIMIT_MB: z.coerce.number().int().positive().default(2048),
        GOOGLE_CLIENT_ID: z.string().optional(),
        GOOGLE_CLIENT_SECRET: z.string().optional()
    })
    .refine((settings) => Boolean(settings.GOOGLE_CLIENT_ID) === Boolean(settings.GOOGLE_CLIENT_SECRET), {
        path: ['GOOGLE_CLIENT_SECRET'],
        error: 'must be set together with GOOGLE_CLIENT_ID'
    })
    .refine((settings) => !settings.GOOGLE_CLIENT_ID || settings.PUBLIC_URL, {
        path: ['PUBLIC_URL'],
        error: 'is required when GOOGLE_CLIENT_ID is set'
    });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that lists every invalid variable, without its value, which can hold a password. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
    // An empty variable counts as unset.
    const result = settingsSchema.safeParse(pickBy(environment));
    if (!result.success) {
        const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
        throw new Error(['Invalid settings:', ...lines].join('\n'));
    }
    return result.data;
}
