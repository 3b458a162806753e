import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** A Fastify instance whose request types follow from the zod schemas of each route. */
export type Router = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

const IPV6_PREFIX_LENGTH = 64;

/** Returns the subject of per-address rate limits. One IPv6 subscriber holds a whole prefix. */
export function getClientAddress(request: FastifyRequest): string {
    return normalizeIP(request.ip, IPV6_PREFIX_LENGTH);
}
