import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { RequestError } from './RequestError';
import type { ServerContext } from './ServerContext';
import { logSerializers } from './logSerializers';
import type { Router } from './routes/Router';
import { addAccountRoutes, addSignInRoutes } from './routes/accountRoutes';
import { requireSession } from './routes/authentication';
import { addGoogleRoutes } from './routes/googleRoutes';
import { addMediaRoutes } from './routes/mediaRoutes';
import { sendError } from './routes/sendError';
import { addConnectionRoutes, addShareRoutes } from './routes/sharingRoutes';
import { addSyncRoutes } from './routes/syncRoutes';

const DESKTOP_ORIGIN = 'app://fernday';
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const MAX_REQUESTS_PER_MINUTE = 12_000;
const PREFLIGHT_LIFETIME_SECONDS = 7200;

export interface HttpOptions {
    /** Receives one JSON line per log entry. Without it nothing is logged. */
    logStream?: { write: (line: string) => void };
    /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
    trustedProxies?: string[];
}

type RouterSetup = (router: Router, context: ServerContext) => void;

function addHealthRoute(router: Router, { repositories }: ServerContext): void {
    router.get('/health', async () => {
        await repositories.checkHealth();
        return { status: 'ok' };
    });
}

/** Each list is one Fastify scope, so its hooks and body parsers apply to its routes only. */
const scopes: RouterSetup[][] = [
    [addHealthRoute, addSignInRoutes],
    [addGoogleRoutes],
    [requireSession, addAccountRoutes, addSyncRoutes, addConnectionRoutes, addShareRoutes],
    [requireSession, addMediaRoutes]
];

export async function buildServer(
    context: ServerContext,
    { logStream, trustedProxies }: HttpOptions = {}
): Promise<FastifyInstance> {
    const server = fastify({
        logger: logStream ? { stream: logStream, serializers: logSerializers } : false,
        genReqId: () => randomUUID(),
        bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: trustedProxies,
        frameworkErrors: sendError
    });
    server.setValidatorCompiler(validatorCompiler);
    server.setErrorHandler(sendError);
    server.setNotFoundHandler((request) => {
        throw new RequestError('not_found', `No route matches ${request.method} ${request.url}`);
    });
    server.addHook('onRequest', async (_request, reply) => {
        reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    });
    await server.register(cors, {
        origin: (origin, callback) =>
            callback(null, origin === DESKTOP_ORIGIN || context.isOriginAllowed(origin ?? '')),
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['etag'],
        maxAge: PREFLIGHT_LIFETIME_SECONDS
    });
    // A per-instance flood limit. As a root hook it runs before authentication, which costs a query.
    await server.register(rateLimit, { global: false, max: MAX_REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
    server.addHook('onRequest', server.rateLimit());

    for (const setups of scopes) {
        await server.register(async (scope) =>
            setups.forEach((setUpRouter) => setUpRouter(scope.withTypeProvider<ZodTypeProvider>(), context))
        );
    }
    return server;
}
