import type { FastifyRequest } from 'fastify';

import type { StoredAccount } from '../Repositories';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';
import { hashSecret } from '../services/hashSecret';

import type { Router } from './Router';

const ACCOUNT_DECORATOR = 'account';

export function getTokenHash(request: FastifyRequest): string {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
        throw new RequestError('unauthorized', 'The Authorization header must be "Bearer <token>"');
    }
    return hashSecret(token);
}

/** Makes every route of `router` require a session, before the request's body is read. */
export function requireSession(router: Router, { repositories }: ServerContext): void {
    router.decorateRequest(ACCOUNT_DECORATOR, null);
    router.addHook('onRequest', async (request) => {
        const account = await repositories.accounts.findBySession(getTokenHash(request));
        if (!account) {
            throw new RequestError('unauthorized', 'The bearer token does not belong to a session');
        }
        request.setDecorator(ACCOUNT_DECORATOR, account);
    });
}

export function getAccount(request: FastifyRequest): StoredAccount {
    return request.getDecorator<StoredAccount>(ACCOUNT_DECORATOR);
}
