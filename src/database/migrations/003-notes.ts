export const notesMigration = `
CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    folder_id TEXT,
    tags TEXT NOT NULL,
    pinned INTEGER NOT NULL,
    category_id TEXT,
    day TEXT,
    updated_at TEXT NOT NULL,
    trashed_at TEXT,
    conflict_origin TEXT,
    sort_title TEXT NOT NULL,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
);
CREATE INDEX notes_day ON notes (trashed_at, day, updated_at);
CREATE INDEX notes_folder ON notes (trashed_at, folder_id, pinned, updated_at);
CREATE INDEX notes_tags ON notes (trashed_at, tags);
CREATE INDEX notes_newest ON notes (trashed_at, pinned, updated_at);
CREATE INDEX notes_oldest ON notes (trashed_at, pinned DESC, updated_at);
CREATE INDEX notes_title ON notes (trashed_at, pinned DESC, sort_title);

CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    parent_id TEXT
);

CREATE TABLE ink_conflicts (
    id TEXT PRIMARY KEY NOT NULL,
    day TEXT NOT NULL,
    ink_file_key TEXT NOT NULL,
    thumb_key TEXT
);
CREATE INDEX ink_conflicts_day ON ink_conflicts (day);
`;
