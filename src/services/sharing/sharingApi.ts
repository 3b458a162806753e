import { z } from 'zod';

import { acceptStatuses, type ApiClient } from '@/lib/apiClient';
import {
    type Connection,
    connectionSchema,
    connectionsReplySchema,
    type PutShareRequest,
    type Share,
    shareSchema,
    sharesReplySchema
} from '@protocol/sharing';

export async function fetchConnections(api: ApiClient): Promise<Connection[]> {
    return connectionsReplySchema.parse((await api.get('/connections')).data).connections;
}

export async function postInvitation(api: ApiClient, inviteCode: string): Promise<Connection> {
    return connectionSchema.parse((await api.post('/connections/invite', { inviteCode })).data);
}

export async function postAcceptance(api: ApiClient, connectionId: string): Promise<Connection> {
    return connectionSchema.parse((await api.post('/connections/accept', { connectionId })).data);
}

/** A connection that the peer has removed already counts as deleted. */
export async function deleteConnection(api: ApiClient, id: string): Promise<void> {
    await api.delete(`/connections/${id}`, acceptStatuses(204, 404));
}

/** Returns null when the list still matches `entityTag`. */
export async function fetchShares(api: ApiClient, entityTag: string | undefined) {
    const { status, headers, data } = await api.get<unknown>('/shares', {
        ...acceptStatuses(200, 304),
        headers: { 'If-None-Match': entityTag }
    });
    return status === 304
        ? null
        : { ...sharesReplySchema.parse(data), entityTag: z.string().optional().parse(headers.etag) };
}

/** Returns the share as stored, which is a newer one if the server answers 409. */
export async function putShare(api: ApiClient, id: string, request: PutShareRequest): Promise<Share> {
    return shareSchema.parse((await api.put(`/shares/${id}`, request, acceptStatuses(200, 409))).data);
}

export async function deleteShare(api: ApiClient, id: string): Promise<void> {
    await api.delete(`/shares/${id}`, acceptStatuses(204));
}
