export const settings = {
    title: 'Settings',
    appearance: 'Appearance',
    formats: 'Dates and units',
    notifications: 'Notifications',
    shortcuts: {
        title: 'Keyboard shortcuts',
        commands: {
            newItem: 'New item',
            search: 'Search',
            today: 'Go to today',
            previous: 'Previous',
            next: 'Next',
            openCalendar: 'Calendar',
            openTasks: 'Tasks',
            openLog: 'Log',
            openNotes: 'Notes',
            openSchool: 'School',
            openSettings: 'Settings',
            showShortcuts: 'Show these shortcuts'
        }
    },
    accountAndData: 'Account and data',
    theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    weekStart: 'Week starts on',
    weekNumbers: 'Week numbers',
    clockFormat: { label: 'Clock', '12h': '12-hour', '24h': '24-hour' },
    weightUnit: { label: 'Weight unit', kg: 'Kilograms', lb: 'Pounds' },
    categories: {
        title: 'Category colours',
        label: 'Category',
        kindLabel: 'Categories for',
        kinds: { event: 'Events', task: 'Tasks', note: 'Notes', log: 'Logs' },
        add: 'Add a category',
        new: 'New category',
        edit: 'Edit category',
        name: 'Name',
        nameTaken: 'There is already a category with this name.',
        deleted: 'Category deleted',
        deletionHint: 'Deleting a category keeps everything in it.',
        logHint: 'Each kind of log takes its colour from here.'
    },
    defaultCategories: {
        work: 'Work',
        personal: 'Personal',
        health: 'Health',
        school: 'School',
        weight: 'Weight',
        bloodPressure: 'Blood pressure',
        steps: 'Steps',
        sleep: 'Sleep',
        workout: 'Workouts',
        photo: 'Photos'
    }
} as const;
