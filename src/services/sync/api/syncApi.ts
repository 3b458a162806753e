import { MINUTE_MS } from '@/constants/time';
import { acceptStatuses, type ApiClient, ApiError } from '@/lib/apiClient';
import { MEDIA_CONTENT_TYPE, uploadReplySchema } from '@protocol/media';
import {
    type PullQuery,
    type PullReply,
    pullReplySchema,
    type PushReply,
    pushReplySchema,
    type PushRequest
} from '@protocol/sync';

// Long enough for a full batch, or the largest file, at about 300 kbit/s.
const BATCH_TIMEOUT_MS = 2 * MINUTE_MS;
const MEDIA_TIMEOUT_MS = 10 * MINUTE_MS;

export async function postRecords(api: ApiClient, request: PushRequest): Promise<PushReply> {
    const response = await api.post('/sync/push', request, { ...acceptStatuses(200, 409), timeout: BATCH_TIMEOUT_MS });
    return pushReplySchema.parse(response.data);
}

export async function fetchRecordPage(api: ApiClient, query: PullQuery): Promise<PullReply> {
    return pullReplySchema.parse((await api.get('/sync/pull', { params: query, timeout: BATCH_TIMEOUT_MS })).data);
}

/** Takes the checkpoint of the previous upload, and returns that of this one. */
export async function putMediaFile(
    api: ApiClient,
    key: string,
    bytes: Uint8Array,
    uploadCheckpoint?: string
): Promise<string> {
    // axios sends the whole buffer behind a view, so the bytes are copied to one of their own.
    const response = await api.put(`/media/${key}`, new Uint8Array(bytes).buffer, {
        params: { uploadCheckpoint },
        headers: { 'Content-Type': MEDIA_CONTENT_TYPE },
        timeout: MEDIA_TIMEOUT_MS
    });
    return uploadReplySchema.parse(response.data).uploadCheckpoint;
}

/** Returns null when the server does not have the file. */
export async function fetchMediaFile(api: ApiClient, key: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const { status, headers, data } = await api.get<ArrayBuffer>(`/media/${key}`, {
        ...acceptStatuses(200, 404),
        responseType: 'arraybuffer',
        timeout: MEDIA_TIMEOUT_MS
    });
    if (status === 404) {
        return null;
    }
    if (headers['content-type'] !== MEDIA_CONTENT_TYPE) {
        throw new ApiError('unreachable', `The reply for ${key} is not ${MEDIA_CONTENT_TYPE}`);
    }
    return new Uint8Array(data);
}
