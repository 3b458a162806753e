export const reminders = {
    title: 'Reminders',
    tag: 'Reminder',
    new: 'New reminder',
    add: 'Add a reminder',
    edit: 'Edit reminder',
    delete: 'Delete reminder',
    complete: 'Mark as done',
    reopen: 'Mark as not done',
    empty: {
        title: 'Nothing to remember',
        message: 'A reminder shows here from its start date until you tick it off.'
    },
    sections: {
        overdue: 'Past due',
        today: 'Due today',
        upcoming: 'Due later',
        undated: 'No date',
        completed: 'Completed'
    },
    showMoreCompleted: 'Show more completed',
    fields: {
        title: 'Title',
        startDate: 'Start date',
        startHint: 'Shows from this day',
        dueDate: 'Due date',
        addDueDate: 'Add a due date',
        hasTime: 'At a set time',
        time: 'Time'
    },
    dueBeforeStart: 'The due date cannot be before the start date.',
    added: 'Reminder added',
    showsFrom: 'Saved. It shows from {{day}}',
    completed: 'Reminder completed',
    deleted: 'Reminder deleted',
    writeFailed: 'The reminder was not saved. Please try again.',
    permissionDenied: 'Fernday cannot use your reminders. Allow access in Settings.',
    refreshFailed: 'Your Apple reminders could not be read.',
    accessPrompt: 'Fernday keeps reminders in Apple Reminders, so they match everywhere.',
    allow: 'Allow',
    notifications: {
        channel: 'Alerts',
        whileOpen: 'On a computer, notifications appear while Fernday is open.',
        accessPrompt: 'Notifications are not allowed yet.',
        promptTime: 'Prompt time',
        topics: {
            events: { title: 'Event alerts', hint: 'As set on each event' },
            reminders: { title: 'Reminder alerts', hint: 'At their time, or at {{morning}}' },
            assignments: { title: 'Work due', hint: 'At {{evening}} the day before' },
            exams: { title: 'Exam alerts', hint: 'The evening and the hour before' },
            logPrompt: { title: 'Daily prompt to log', hint: 'Skipped once you have logged' }
        },
        dueNow: 'Due now',
        dueToday: 'Due today',
        dueTomorrow: 'Due tomorrow',
        logPrompt: { title: 'How was your day?', body: 'Take a minute for your log or diary.' }
    }
} as const;
