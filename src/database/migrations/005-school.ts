export const schoolMigration = `
CREATE TABLE timetables (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    term_start TEXT NOT NULL,
    term_end TEXT NOT NULL,
    days TEXT NOT NULL,
    periods_per_day INTEGER NOT NULL,
    slot_times TEXT NOT NULL,
    breaks TEXT NOT NULL,
    has_alternating_weeks INTEGER NOT NULL
);

CREATE TABLE periods (
    id TEXT PRIMARY KEY NOT NULL,
    timetable_id TEXT NOT NULL,
    weekday INTEGER NOT NULL,
    slot INTEGER NOT NULL,
    slot_count INTEGER NOT NULL,
    week_pattern TEXT NOT NULL,
    subject TEXT NOT NULL,
    room TEXT NOT NULL,
    teacher TEXT NOT NULL,
    credits REAL,
    start_time TEXT NOT NULL,
    end_time TEXT NOT NULL,
    color TEXT NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX periods_timetable ON periods (timetable_id);

CREATE TABLE attendance (
    id TEXT PRIMARY KEY NOT NULL,
    period_id TEXT NOT NULL,
    date TEXT NOT NULL,
    status TEXT NOT NULL
);
CREATE INDEX attendance_period ON attendance (period_id, date);

CREATE TABLE assignments (
    id TEXT PRIMARY KEY NOT NULL,
    period_id TEXT NOT NULL,
    title TEXT NOT NULL,
    due TEXT NOT NULL,
    done INTEGER NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX assignments_period ON assignments (period_id);
CREATE INDEX assignments_due ON assignments (due);
CREATE INDEX assignments_done_due ON assignments (done, due);

CREATE TABLE exams (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    venue TEXT NOT NULL,
    ticket_no TEXT NOT NULL,
    items TEXT NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX exams_date ON exams (date);

CREATE TABLE exam_papers (
    id TEXT PRIMARY KEY NOT NULL,
    exam_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    start TEXT NOT NULL,
    duration_min INTEGER NOT NULL,
    search_text TEXT NOT NULL
);
CREATE INDEX exam_papers_exam ON exam_papers (exam_id);
CREATE INDEX exam_papers_start ON exam_papers (start);
`;
