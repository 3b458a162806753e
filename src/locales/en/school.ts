export const school = {
    title: 'School',
    empty: { title: 'No timetable yet', message: 'Classes, attendance, work due and exams in one place.' },
    validation: {
        subjectRequired: 'Enter a subject.',
        daysRequired: 'Choose at least one day.',
        endNotAfterStart: 'The end must be after the start.',
        slotOrder: 'This starts before period {{slot}} ends.',
        credits: 'Credits must be a number from 0 to {{maximum}}.',
        duration: 'Enter 1 to {{maximum, number}} minutes.'
    }
} as const;
