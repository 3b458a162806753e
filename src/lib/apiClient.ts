import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults, HttpStatusCode } from 'axios';

import { SECOND_MS } from '@/constants/time';
import { type ErrorCode, errorReplySchema, isErrorCode } from '@protocol/errors';

import { logError } from './logError';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type ApiErrorCode = ErrorCode | 'unreachable' | 'cancelled';

export class ApiError extends Error {
    readonly code: ApiErrorCode;

    constructor(code: ApiErrorCode, message: string) {
        super(message);
        this.code = code;
    }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code);
}

/** An `ApiError` is an ordinary state of a device that can be offline, so only other errors are logged. */
export function logUnexpectedError(operation: string, error: unknown): void {
    if (!(error instanceof ApiError)) {
        logError(operation, error);
    }
}

function convertError({ response, message, code }: AxiosError): ApiError {
    if (!response) {
        return new ApiError(code === 'ERR_CANCELED' ? 'cancelled' : 'unreachable', message);
    }
    const reply = errorReplySchema.safeParse(response.data).data;
    if (reply && isErrorCode(reply.code)) {
        return new ApiError(reply.code, reply.message);
    }
    // A reply without a code comes from a proxy. Only its size limit is taken as a refusal.
    return new ApiError(
        response.status === Number(HttpStatusCode.PayloadTooLarge) ? 'too_large' : 'internal_error',
        message
    );
}

export type ApiClient = AxiosInstance;

/** Returns a client of the app's own server, whose requests reject with an `ApiError`. */
export function createApiClient(defaults: CreateAxiosDefaults, onError?: (error: ApiError) => void): ApiClient {
    const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...defaults });
    client.interceptors.response.use(undefined, (error: unknown) => {
        if (!axios.isAxiosError(error)) {
            throw error;
        }
        const apiError = convertError(error);
        onError?.(apiError);
        throw apiError;
    });
    return client;
}

/** Request options that accept exactly `statuses`, so that the 200 of a captive portal is no success. */
export function acceptStatuses(...statuses: number[]) {
    return { validateStatus: (status: number) => statuses.includes(status) };
}
