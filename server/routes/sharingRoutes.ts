import { createHash } from 'node:crypto';

import {
    acceptRequestSchema,
    idParametersSchema,
    inviteRequestSchema,
    MAX_SHARE_BYTES,
    putShareRequestSchema
} from '../../protocol/sharing';
import type { ServerContext } from '../ServerContext';
import { acceptInvitation, invitePeer, removeConnection } from '../services/connectionService';
import { deleteShare, listShares, putShare } from '../services/shareService';

import type { Router } from './Router';
import { getAccount } from './authentication';

export function addConnectionRoutes(router: Router, context: ServerContext): void {
    router.get('/connections', async (request) => ({
        connections: await context.repositories.connections.listConnections(getAccount(request).userId)
    }));

    router.post('/connections/invite', { schema: { body: inviteRequestSchema } }, (request) =>
        invitePeer(context, getAccount(request).userId, request.body.inviteCode)
    );

    router.post('/connections/accept', { schema: { body: acceptRequestSchema } }, (request) =>
        acceptInvitation(context, getAccount(request).userId, request.body.connectionId)
    );

    router.delete('/connections/:id', { schema: { params: idParametersSchema } }, async (request, reply) => {
        await removeConnection(context, getAccount(request).userId, request.params.id);
        return reply.code(204).send();
    });
}

export function addShareRoutes(router: Router, context: ServerContext): void {
    router.get('/shares', async (request, reply) => {
        const json = JSON.stringify(await listShares(context, getAccount(request).userId));
        // Weak, because a proxy that compresses the reply would weaken a strong tag.
        const entityTag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
        reply.header('etag', entityTag);
        return request.headers['if-none-match'] === entityTag
            ? reply.code(304).send()
            : reply.type('application/json').send(json);
    });

    const putOptions = {
        bodyLimit: MAX_SHARE_BYTES,
        schema: { params: idParametersSchema, body: putShareRequestSchema }
    };
    router.put('/shares/:id', putOptions, async (request, reply) => {
        const { share, isStale } = await putShare(context, getAccount(request).userId, request.params.id, request.body);
        return reply.code(isStale ? 409 : 200).send(share);
    });

    router.delete('/shares/:id', { schema: { params: idParametersSchema } }, async (request, reply) => {
        await deleteShare(context, getAccount(request).userId, request.params.id);
        return reply.code(204).send();
    });
}
