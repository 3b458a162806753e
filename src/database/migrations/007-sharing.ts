export const sharingMigration = `
CREATE TABLE connections (
    id TEXT NOT NULL,
    peer_id TEXT PRIMARY KEY NOT NULL,
    display_name TEXT NOT NULL,
    status TEXT NOT NULL,
    invite_direction TEXT NOT NULL
);

CREATE TABLE sent_shares (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT NOT NULL,
    peer_id TEXT NOT NULL,
    item_type TEXT NOT NULL,
    item_id TEXT NOT NULL,
    pending_action TEXT,
    is_rejected INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    payload TEXT
);
CREATE INDEX sent_shares_item_id ON sent_shares (item_id);

CREATE TABLE received_events (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT NOT NULL,
    span_start INTEGER NOT NULL,
    span_end INTEGER NOT NULL,
    event TEXT NOT NULL
);
CREATE INDEX received_events_span ON received_events (span_end, span_start);

CREATE TABLE received_timetables (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT NOT NULL,
    timetable TEXT NOT NULL,
    periods TEXT NOT NULL
);
`;
