export const plannerMigration = `
CREATE TABLE sync_state (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    base_data TEXT,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    write_ids TEXT NOT NULL,
    dirty INTEGER NOT NULL,
    PRIMARY KEY (type, id)
);
CREATE INDEX sync_state_dirty ON sync_state (dirty);

CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    kind TEXT NOT NULL
);

CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    all_day INTEGER NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    category_id TEXT,
    location TEXT NOT NULL,
    notes TEXT NOT NULL,
    repeat_rule TEXT,
    extra_starts TEXT NOT NULL,
    exceptions TEXT NOT NULL,
    alerts TEXT NOT NULL,
    external_id TEXT,
    span_start INTEGER NOT NULL,
    span_end INTEGER NOT NULL,
    has_long_span INTEGER NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX events_span ON events (has_long_span, span_end, span_start);

CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    day TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    done INTEGER NOT NULL,
    done_at TEXT,
    category_id TEXT,
    note TEXT NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX tasks_day ON tasks (day, "order");
CREATE INDEX tasks_done_day ON tasks (done, day);

CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY NOT NULL,
    day TEXT NOT NULL UNIQUE,
    mood INTEGER,
    text TEXT NOT NULL,
    search_text TEXT NOT NULL
);

CREATE TABLE day_pages (
    id TEXT PRIMARY KEY NOT NULL,
    day TEXT NOT NULL UNIQUE,
    ink_file_key TEXT,
    thumb_key TEXT,
    text TEXT NOT NULL,
    search_text TEXT NOT NULL
);
`;
