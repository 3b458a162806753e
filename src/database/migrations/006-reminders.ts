export const remindersMigration = `
CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    start_date TEXT NOT NULL,
    due_date TEXT NOT NULL,
    anchor_date TEXT NOT NULL,
    time TEXT,
    repeat_rule TEXT,
    done INTEGER NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX reminders_due_date ON reminders (done, due_date, start_date);

CREATE TABLE system_reminder_cache (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    start_date TEXT,
    due_date TEXT,
    anchor_date TEXT,
    time TEXT,
    repeat_rule TEXT,
    done INTEGER NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX system_reminder_cache_due_date ON system_reminder_cache (done, due_date, start_date);

CREATE VIEW all_reminders AS
SELECT *, 'local' AS store_kind FROM reminders
UNION ALL
SELECT *, 'system' FROM system_reminder_cache;
`;
