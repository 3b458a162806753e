export const widgets = {
    title: 'Widget design',
    names: { TasksWidget: 'Today’s tasks', MonthWidget: 'Month', ExamWidget: 'Next exam', WeightWidget: 'Weight' },
    descriptions: {
        TasksWidget: 'What is left to do today.',
        MonthWidget: 'This month at a glance.',
        ExamWidget: 'The days until your next exam.',
        WeightWidget: 'Your latest weight and its trend.'
    },
    designs: { classic: 'Classic', tinted: 'Tinted', bold: 'Bold', paper: 'Paper', midnight: 'Midnight' },
    tasks: {
        empty: 'No tasks today',
        remaining_zero: 'All done',
        remaining_one: '{{count}} task left',
        remaining_other: '{{count}} tasks left',
        overdue: '{{count}} overdue'
    },
    exam: { empty: 'No exams coming up' },
    weight: { empty: 'Tap to log your weight', hidden: 'Hidden. Turn on in Widget design.' },
    expired: 'Open the app to refresh',
    lockScreenWeight: 'Show weight on the lock screen',
    lockScreenWeightHint: 'Anyone who sees your phone can read it',
    instructions: {
        title: 'How to add a widget',
        desktop: 'Widgets are for phones and tablets. Open this screen there to add one and choose its design.',
        iosHome: {
            title: 'Home screen',
            steps: 'Touch and hold the home screen, tap Edit, then Add Widget, and choose Fernday.'
        },
        iosLock: {
            title: 'Lock screen',
            steps: 'Touch and hold the lock screen, tap Customise, then Add Widgets, and choose Fernday.'
        },
        androidHome: {
            title: 'Home screen',
            steps: 'Touch and hold the home screen, tap Widgets, and drag one out from Fernday.'
        }
    }
} as const;
