import { z } from 'zod';

import { uuidSchema } from './fields';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const INVITE_CODE_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 50;

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const displayNameSchema = z
    .string()
    .trim()
    .min(1)
    .max(MAX_DISPLAY_NAME_LENGTH)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters or lone surrogates');

export const accountSchema = z.object({
    userId: uuidSchema,
    /** Empty until the user chooses one. */
    displayName: z.string(),
    inviteCode: z.string()
});

export type SharingAccount = z.infer<typeof accountSchema>;

export const requestCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({
    email: emailSchema,
    code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d*$/, 'must contain only digits')
});

export const verifyCodeReplySchema = z.object({ token: z.string(), account: accountSchema });

export type VerifyCodeReply = z.infer<typeof verifyCodeReplySchema>;

export const updateAccountRequestSchema = z.object({ displayName: displayNameSchema });
