import { z } from 'zod';

/** The HTTP status of every error that the server reports. */
export const errorStatuses = {
    invalid_request: 400,
    wrong_code: 400,
    expired_code: 400,
    own_invite_code: 400,
    invalid_grant: 400,
    unauthorized: 401,
    forbidden: 403,
    not_found: 404,
    unknown_invite_code: 404,
    unknown_checkpoint: 410,
    too_large: 413,
    storage_full: 413,
    unsupported_media_type: 415,
    rate_limited: 429,
    internal_error: 500,
    google_unavailable: 502,
    mail_unavailable: 502,
    database_unavailable: 503
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export function isErrorCode(code: string): code is ErrorCode {
    return Object.hasOwn(errorStatuses, code);
}

/** `code` is any string, because a newer server can add codes. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });
