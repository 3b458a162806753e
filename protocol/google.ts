import { z } from 'zod';

export const GOOGLE_CALLBACK_PATH = '/google/callback';
export const GOOGLE_TOKEN_PATH = '/google/token';

const STATE_SEPARATOR = '~';
const parameterSchema = z.string().min(1).max(4096);

/** Builds the OAuth `state`. `nonce` must not contain a tilde; a uuid fits. */
export function encodeGoogleState(nonce: string, returnUrl: string): string {
    return `${nonce}${STATE_SEPARATOR}${returnUrl}`;
}

export function getReturnUrl(state: string): string {
    return state.slice(state.indexOf(STATE_SEPARATOR) + 1);
}

/** The parameters that the callback forwards to the return URL in `state`. */
export const googleCallbackQuerySchema = z.object({
    state: parameterSchema,
    code: parameterSchema.optional(),
    error: parameterSchema.optional()
});

export const googleTokenRequestSchema = z.discriminatedUnion('grantType', [
    z.object({
        grantType: z.literal('authorization_code'),
        code: parameterSchema,
        codeVerifier: z.string().min(43).max(128)
    }),
    z.object({ grantType: z.literal('refresh_token'), refreshToken: parameterSchema })
]);

export type GoogleTokenRequest = z.infer<typeof googleTokenRequestSchema>;

export const googleTokenReplySchema = z.object({
    accessToken: z.string(),
    expiresInSeconds: z.number(),
    /** Null when Google issues none, as on most refreshes; the previous one then stays valid. */
    refreshToken: z.string().nullable(),
    /** The granted scopes, separated by spaces. */
    scope: z.string().nullable()
});

export type GoogleTokenReply = z.infer<typeof googleTokenReplySchema>;
