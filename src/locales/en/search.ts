export const search = {
    field: 'Search everything',
    clear: 'Clear search',
    filter: 'Showing only',
    seeAll: 'See all',
    prompt: {
        title: 'Find anything',
        message: 'Events, tasks, reminders, notes, your diary and more, all in one place.'
    },
    noResults: { title: 'Nothing found', message: 'Check the spelling, or try fewer words.' },
    kinds: {
        event: 'Events',
        task: 'Tasks',
        reminder: 'Reminders',
        note: 'Notes',
        diary: 'Diary',
        page: 'Day pages',
        log: 'Log',
        anniversary: 'Anniversaries',
        class: 'Classes',
        assignment: 'Assignments',
        exam: 'Exams'
    }
} as const;
