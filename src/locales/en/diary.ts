export const diary = {
    title: 'Diary',
    text: 'Diary entry',
    placeholder: 'How was your day?',
    mood: 'Mood',
    moodUnit: 'of 5',
    moods: { level1: 'Awful', level2: 'Low', level3: 'Okay', level4: 'Good', level5: 'Great' },
    openEditor: 'Open this entry in full screen',
    writeToday: 'Write about today',
    segmentLabel: 'Diary view',
    segments: { timeline: 'Timeline', moods: 'Year in moods' },
    onThisDay: 'On this day',
    yearsAgo_one: '{{count}} year ago',
    yearsAgo_other: '{{count}} years ago',
    moodMonth_one: '{{month}}, {{count}} day with a mood',
    moodMonth_other: '{{month}}, {{count}} days with a mood',
    noMoods: 'Choose a mood in an entry and its day fills in here.',
    empty: {
        title: 'Your story starts here',
        message: 'One entry a day, with your mood and that day’s photos.',
        action: 'Start writing'
    }
} as const;
