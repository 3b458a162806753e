import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorStatuses } from '../../protocol/errors';
import { RequestError } from '../RequestError';

const MAX_MESSAGE_LENGTH = 500;

function convertError(error: FastifyError | RequestError, request: FastifyRequest): RequestError {
    if (error instanceof RequestError) {
        return error;
    }
    const { statusCode = 500 } = error;
    if (statusCode === 413) {
        return new RequestError('too_large', `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`);
    }
    if (statusCode === 415) {
        const contentType = request.headers['content-type'] ?? '';
        return new RequestError('unsupported_media_type', `Content-Type "${contentType}" is not supported here`);
    }
    if (statusCode < 500 || request.raw.readableAborted) {
        const code = statusCode === 429 ? 'rate_limited' : 'invalid_request';
        return new RequestError(code, error.message.slice(0, MAX_MESSAGE_LENGTH));
    }
    return new RequestError('internal_error', `Request ${request.id} failed unexpectedly`, { cause: error });
}

/** Replies with `{ code, message }`, and logs failures that are not the client's. */
export function sendError(error: FastifyError | RequestError, request: FastifyRequest, reply: FastifyReply): void {
    const { code, message, cause, retryAfterSeconds } = convertError(error, request);
    if (errorStatuses[code] >= 500) {
        request.log.error({ err: cause }, message);
    }
    if (retryAfterSeconds !== undefined) {
        reply.header('retry-after', retryAfterSeconds);
    }
    reply.code(errorStatuses[code]).send({ code, message });
}
