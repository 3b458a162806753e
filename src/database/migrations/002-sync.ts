export const syncMigration = `
ALTER TABLE sync_state ADD COLUMN rejection TEXT;
ALTER TABLE sync_state ADD COLUMN unknown_data TEXT;
CREATE INDEX sync_state_rejected ON sync_state (rejection) WHERE rejection IS NOT NULL;
CREATE INDEX sync_state_unknown ON sync_state (type, id) WHERE unknown_data IS NOT NULL;

CREATE TABLE sync_position (
    user_id TEXT PRIMARY KEY NOT NULL,
    cursor INTEGER NOT NULL,
    checkpoint TEXT,
    upload_checkpoint TEXT,
    last_sync_time INTEGER
);

CREATE TABLE media_transfers (
    key TEXT PRIMARY KEY NOT NULL,
    direction TEXT NOT NULL,
    rejection TEXT
);
`;
