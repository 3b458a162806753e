export const logMigration = `
CREATE TABLE log_entries (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    day TEXT NOT NULL,
    time TEXT,
    source TEXT NOT NULL,
    value_num REAL,
    unit TEXT,
    systolic INTEGER,
    diastolic INTEGER,
    pulse INTEGER,
    sleep_start TEXT,
    sleep_end TEXT,
    time_zone TEXT,
    duration_min INTEGER,
    workout_kind TEXT,
    photo_key TEXT,
    note TEXT NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX log_entries_type_day ON log_entries (type, day, time);
CREATE INDEX log_entries_day ON log_entries (day, type);
CREATE INDEX log_entries_search ON log_entries (day, search_text) WHERE search_text <> '';

CREATE TABLE anniversaries (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    yearly INTEGER NOT NULL,
    month_of_year INTEGER NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX anniversaries_month ON anniversaries (month_of_year);

CREATE TABLE log_tab_configs (
    id TEXT PRIMARY KEY NOT NULL,
    cards TEXT NOT NULL
);
`;
