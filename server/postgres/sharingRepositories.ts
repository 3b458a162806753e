import type { ConnectionRepository, ShareRepository } from '../Repositories';

import type { SqlRunner } from './PostgresDatabase';

/** Selects the connections of account $1, as that account sees them. */
const SELECT_CONNECTIONS = `
    SELECT id, peer.user_id AS "peerId", peer.display_name AS "displayName", status,
           CASE WHEN owner_id = $1 THEN 'sent' ELSE 'received' END AS "inviteDirection"
    FROM connections
    JOIN accounts AS peer ON peer.user_id = CASE WHEN owner_id = $1 THEN peer_id ELSE owner_id END
    WHERE (owner_id = $1 OR peer_id = $1)`;

const SELECT_SHARES = `
    SELECT id, connection_id AS "connectionId", owner_id AS "ownerId", peer_id AS "peerId", item_type AS "itemType",
           item_id AS "itemId", updated_at AS "updatedAt", payload_json AS "payloadJson"
    FROM shares`;

export function createConnectionRepository({ queryRows, queryRow, executeStatement }: SqlRunner): ConnectionRepository {
    return {
        listConnections: (userId) => queryRows(SELECT_CONNECTIONS, [userId]),
        lockConnection: (userId, peerId) =>
            queryRow(`${SELECT_CONNECTIONS} AND peer.user_id = $2 FOR NO KEY UPDATE OF connections`, [userId, peerId]),
        insertInvitation: (id, ownerId, peerId) =>
            executeStatement(
                `INSERT INTO connections (id, owner_id, peer_id, status)
                 VALUES ($1, $2, $3, 'pending')`,
                [id, ownerId, peerId]
            ),
        acceptInvitation: (id) => executeStatement(`UPDATE connections SET status = 'accepted' WHERE id = $1`, [id]),
        deleteConnection: (id) => executeStatement('DELETE FROM connections WHERE id = $1', [id])
    };
}

export function createShareRepository({ queryRows, queryRow, executeStatement }: SqlRunner): ShareRepository {
    return {
        listShares: (userId) => queryRows(`${SELECT_SHARES} WHERE owner_id = $1 OR peer_id = $1 ORDER BY id`, [userId]),
        findShare: (id) => queryRow(`${SELECT_SHARES} WHERE id = $1`, [id]),
        async countSentBytes(ownerId, excludedId) {
            const total = await queryRow<{ sum: number | null }>(
                'SELECT sum(octet_length(payload_json)) FROM shares WHERE owner_id = $1 AND id <> $2',
                [ownerId, excludedId]
            );
            return total?.sum ?? 0;
        },
        saveShare: ({ id, connectionId, ownerId, peerId, itemType, itemId, updatedAt, payloadJson }) =>
            executeStatement(
                `INSERT INTO shares (id, connection_id, owner_id, peer_id, item_type, item_id, updated_at, payload_json)
                 VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
                 ON CONFLICT (id) DO UPDATE SET updated_at = $7, payload_json = $8`,
                [id, connectionId, ownerId, peerId, itemType, itemId, updatedAt, payloadJson]
            ),
        deleteShare: (id) => executeStatement('DELETE FROM shares WHERE id = $1', [id])
    };
}
