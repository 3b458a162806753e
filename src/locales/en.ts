import { backup } from './en/backup';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { dates } from './en/dates';
import { diary } from './en/diary';
import { events } from './en/events';
import { externalCalendars } from './en/externalCalendars';
import { ink } from './en/ink';
import { log } from './en/log';
import { notes } from './en/notes';
import { premium } from './en/premium';
import { reminders } from './en/reminders';
import { school } from './en/school';
import { search } from './en/search';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { sync } from './en/sync';
import { tasks } from './en/tasks';
import { validation } from './en/validation';
import { widgets } from './en/widgets';

export const en = {
    backup,
    calendar,
    common,
    dates,
    diary,
    events,
    externalCalendars,
    ink,
    log,
    notes,
    premium,
    reminders,
    school,
    search,
    settings,
    sharing,
    sync,
    tasks,
    validation,
    widgets
} as const;
