import { BATCH_BYTE_BUDGET, MAX_RECORD_BYTES, pullQuerySchema, pushRequestSchema } from '../../protocol/sync';
import type { ServerContext } from '../ServerContext';
import { pullRecords, pushRecords } from '../services/syncService';

import type { Router } from './Router';
import { getAccount } from './authentication';

const ENVELOPE_BYTES = 4096;
const MAX_PUSH_BYTES = BATCH_BYTE_BUDGET + MAX_RECORD_BYTES + ENVELOPE_BYTES;

export function addSyncRoutes(router: Router, context: ServerContext): void {
    const pushOptions = { bodyLimit: MAX_PUSH_BYTES, schema: { body: pushRequestSchema } };
    router.post('/sync/push', pushOptions, async (request, reply) => {
        const result = await pushRecords(context, getAccount(request).userId, request.body);
        return reply.code(result.conflictingRecords.length > 0 ? 409 : 200).send(result);
    });

    router.get('/sync/pull', { schema: { querystring: pullQuerySchema } }, (request) =>
        pullRecords(context, getAccount(request), request.query)
    );
}
