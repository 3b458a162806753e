-- Up Migration
-- Times in bigint columns are epoch milliseconds.

CREATE TABLE accounts (
    user_id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL DEFAULT '',
    invite_code text NOT NULL UNIQUE,
    sync_version bigint NOT NULL DEFAULT 0,
    checkpoint uuid NOT NULL,
    stored_bytes bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    last_used_on date NOT NULL DEFAULT current_date
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    expires_at bigint NOT NULL,
    attempt_count integer NOT NULL
);

CREATE TABLE rate_counters (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at bigint NOT NULL
);

CREATE TABLE checkpoints (
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    checkpoint uuid NOT NULL,
    PRIMARY KEY (user_id, checkpoint)
);

CREATE TABLE records (
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    type text NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at bigint NOT NULL,
    write_ids uuid[] NOT NULL,
    byte_count integer NOT NULL,
    data_json text,
    PRIMARY KEY (user_id, id, type)
);
-- Every row meets the predicate. It withholds the index from lookups by id, for which the planner would otherwise
-- choose it, and scan the account once per id, whenever the statistics predate that account.
CREATE UNIQUE INDEX records_version ON records (user_id, version) WHERE version > 0;

CREATE TABLE media_files (
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key text NOT NULL,
    byte_count integer NOT NULL,
    unreferenced_since bigint,
    PRIMARY KEY (user_id, key)
);
