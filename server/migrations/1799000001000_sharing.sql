-- Up Migration

-- owner_id sent the invitation and peer_id received it.
CREATE TABLE connections (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    peer_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('pending', 'accepted')),
    CHECK (owner_id <> peer_id)
);
CREATE UNIQUE INDEX connections_pair ON connections (least(owner_id, peer_id), greatest(owner_id, peer_id));
CREATE INDEX connections_owner_id ON connections (owner_id);
CREATE INDEX connections_peer_id ON connections (peer_id);

-- A share cannot outlive its connection, and so cannot outlive either account.
CREATE TABLE shares (
    id uuid PRIMARY KEY,
    connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    peer_id uuid NOT NULL,
    item_type text NOT NULL,
    item_id uuid NOT NULL,
    updated_at bigint NOT NULL,
    payload_json text NOT NULL
);
CREATE INDEX shares_connection_id ON shares (connection_id);
CREATE INDEX shares_owner_id ON shares (owner_id);
CREATE INDEX shares_peer_id ON shares (peer_id);
