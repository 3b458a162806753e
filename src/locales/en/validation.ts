export const validation = {
    titleRequired: 'Enter a title.',
    nameRequired: 'Enter a name.',
    textTooLong: 'Use at most {{limit, number}} characters.',
    endBeforeStart: 'The end cannot be before the start.',
    tooLongToRepeat: 'A repeating event can last up to a year. To say when it stops repeating, use Repeat.'
} as const;
