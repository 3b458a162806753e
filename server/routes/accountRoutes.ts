import {
    accountSchema,
    requestCodeRequestSchema,
    updateAccountRequestSchema,
    verifyCodeRequestSchema
} from '../../protocol/account';
import type { ServerContext } from '../ServerContext';
import { deleteAccount, sendSignInCode, verifySignInCode } from '../services/accountService';
import { enforceRateLimit } from '../services/enforceRateLimit';

import { getClientAddress, type Router } from './Router';
import { getAccount, getTokenHash } from './authentication';

export function addSignInRoutes(router: Router, context: ServerContext): void {
    router.post('/auth/request-code', { schema: { body: requestCodeRequestSchema } }, async (request, reply) => {
        await enforceRateLimit(context, 'codesPerAddress', getClientAddress(request));
        await sendSignInCode(context, request.body.email);
        return reply.code(204).send();
    });

    router.post('/auth/verify-code', { schema: { body: verifyCodeRequestSchema } }, async (request) => {
        await enforceRateLimit(context, 'guessesPerAddress', getClientAddress(request));
        return verifySignInCode(context, request.body.email, request.body.code);
    });
}

export function addAccountRoutes(router: Router, context: ServerContext): void {
    router.post('/auth/sign-out', async (request, reply) => {
        await context.repositories.accounts.deleteSession(getTokenHash(request));
        return reply.code(204).send();
    });

    router.post('/auth/delete-account', async (request, reply) => {
        await deleteAccount(context, getAccount(request).userId);
        return reply.code(204).send();
    });

    router.patch('/account', { schema: { body: updateAccountRequestSchema } }, async (request) => {
        const account = { ...getAccount(request), ...request.body };
        await context.repositories.accounts.setDisplayName(account.userId, account.displayName);
        return accountSchema.parse(account);
    });
}
