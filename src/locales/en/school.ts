export const school = {
    title: 'School',
    empty: { title: 'No timetable yet', message: 'Classes, attendance, work due and exams in one place.' }
} as const;
