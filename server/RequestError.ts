import type { ErrorCode } from '../protocol/errors';

/** A failure that is reported to the client as `{ code, message }`. */
export class RequestError extends Error {
    readonly code: ErrorCode;
    readonly retryAfterSeconds: number | undefined;

    constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
        super(message, options);
        this.code = code;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}
