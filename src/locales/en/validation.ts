export const validation = {
    titleRequired: 'Enter a title.',
    nameRequired: 'Enter a name.',
    textTooLong: 'Use at most {{limit, number}} characters.',
    endBeforeStart: 'The end cannot be before the start.'
} as const;
