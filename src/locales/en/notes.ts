export const notes = {
    title: 'Notes',
    empty: { title: 'Create your first note', message: 'Lists, ideas and lecture notes, sorted by folder and tag.' }
} as const;
