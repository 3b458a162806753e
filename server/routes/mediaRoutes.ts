import { z } from 'zod';

import { MAX_MEDIA_BYTES, MEDIA_CONTENT_TYPE, mediaKeySchema, uploadQuerySchema } from '../../protocol/media';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';
import { storeMediaFile } from '../services/mediaService';
import { assertKnownCheckpoint } from '../services/syncService';

import type { Router } from './Router';
import { getAccount } from './authentication';

const params = z.object({ key: mediaKeySchema });
const headers = z.looseObject({ 'content-length': z.coerce.number().int().min(1) });
const uploadSchema = { params, headers, querystring: uploadQuerySchema };

export function addMediaRoutes(router: Router, context: ServerContext): void {
    // The handler streams the body to disk, so nothing may read it first.
    router.removeAllContentTypeParsers();
    router.addContentTypeParser(MEDIA_CONTENT_TYPE, (_request, _payload, done) => done(null));

    router.put('/media/:key', { schema: uploadSchema }, async (request) => {
        // Node's HTTP parser ends the body at Content-Length, so checking the header bounds the stream.
        const byteCount = Number(request.headers['content-length']);
        if (byteCount > MAX_MEDIA_BYTES) {
            throw new RequestError('too_large', `Content-Length is ${byteCount}; the limit is ${MAX_MEDIA_BYTES}`);
        }
        const account = getAccount(request);
        await assertKnownCheckpoint(context.repositories, account, request.query.uploadCheckpoint);
        return { uploadCheckpoint: await storeMediaFile(context, account.userId, request.params.key, request.raw) };
    });

    router.get('/media/:key', { schema: { params } }, async (request, reply) => {
        const file = await context.mediaStore.openFile(getAccount(request).userId, request.params.key);
        if (!file) {
            throw new RequestError('not_found', `The calling account has no file with key ${request.params.key}`);
        }
        return reply.type(MEDIA_CONTENT_TYPE).header('content-length', file.byteCount).send(file.content);
    });
}
