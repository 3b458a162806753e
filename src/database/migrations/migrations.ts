import { plannerMigration } from './001-planner';
import { syncMigration } from './002-sync';
import { notesMigration } from './003-notes';
import { logMigration } from './004-log';
import { schoolMigration } from './005-school';
import { remindersMigration } from './006-reminders';
import { sharingMigration } from './007-sharing';
import { externalCalendarsMigration } from './008-external-calendars';

/** Append-only: a released script is never edited, removed or reordered. */
export const migrations = [
    plannerMigration,
    syncMigration,
    notesMigration,
    logMigration,
    schoolMigration,
    remindersMigration,
    sharingMigration,
    externalCalendarsMigration
];
