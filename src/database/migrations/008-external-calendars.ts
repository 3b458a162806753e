export const externalCalendarsMigration = `
CREATE TABLE external_calendars (
    id TEXT PRIMARY KEY NOT NULL,
    source TEXT NOT NULL,
    external_id TEXT NOT NULL,
    title TEXT NOT NULL,
    account_name TEXT NOT NULL,
    color TEXT NOT NULL,
    has_chosen_color INTEGER NOT NULL,
    is_writable INTEGER NOT NULL,
    sync_token TEXT
);

CREATE TABLE external_events (
    calendar_id TEXT NOT NULL,
    external_id TEXT NOT NULL,
    series_id TEXT,
    original_start TEXT NOT NULL,
    title TEXT NOT NULL,
    all_day INTEGER NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    location TEXT NOT NULL,
    notes TEXT NOT NULL,
    etag TEXT,
    is_locked INTEGER NOT NULL,
    span_start INTEGER NOT NULL,
    span_end INTEGER NOT NULL,
    has_long_span INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (calendar_id, external_id, start)
);
CREATE INDEX external_events_span ON external_events (has_long_span, span_end, span_start);
CREATE INDEX external_events_series ON external_events (series_id);

CREATE TABLE external_categories (
    calendar_id TEXT NOT NULL,
    event_key TEXT NOT NULL,
    category_id TEXT,
    PRIMARY KEY (event_key, calendar_id)
);

CREATE TABLE external_writes (
    id TEXT PRIMARY KEY NOT NULL,
    calendar_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    status TEXT NOT NULL
);
`;
