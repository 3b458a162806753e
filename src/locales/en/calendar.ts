export const calendar = {
    chooseMonth: 'Choose a month',
    goToToday: 'Go to today',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    eventCount_one: '{{count}} event',
    eventCount_other: '{{count}} events',
    taskCount_one: '{{count}} task to do',
    taskCount_other: '{{count}} tasks to do',
    overflow: '+{{count}}',
    allDay: 'All day',
    until: 'Until',
    onwards: 'onwards',
    markers: { diary: 'Diary', page: 'Page', note: 'Note', ink: 'Handwriting' },
    drawer: { categories: 'Categories', calendars: 'Calendars' },
    day: {
        sections: 'Day page section',
        overview: 'Overview',
        page: 'Page',
        events: 'Events',
        noEvents: 'Nothing planned',
        addEvent: 'Add an event',
        pageText: 'Page text',
        pagePlaceholder: 'Write anything about this day'
    },
    quickAdd: {
        title: 'Quick add',
        kindLabel: 'What to add',
        kinds: { event: 'Event', task: 'Task', reminder: 'Reminder', log: 'Log' },
        input: 'Title',
        placeholders: {
            event: 'Dentist tomorrow 3pm',
            task: 'Pay rent on Friday',
            reminder: 'Renew passport 12 March'
        },
        submit: { event: 'Add event', task: 'Add task', reminder: 'Add reminder' },
        moreOptions: 'More options',
        date: 'Date',
        time: 'Time',
        addedOn: 'Added to {{day}}'
    }
} as const;
