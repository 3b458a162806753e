export const diary = {
    title: 'Diary',
    text: 'Diary entry',
    placeholder: 'How was your day?',
    mood: 'Mood',
    moods: { level1: 'Awful', level2: 'Low', level3: 'Okay', level4: 'Good', level5: 'Great' }
} as const;
