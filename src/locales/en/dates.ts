export const dates = {
    yesterday: 'Yesterday',
    today: 'Today',
    tomorrow: 'Tomorrow',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    range: '{{start}} – {{end}}',
    duration: { minutes: '{{minutes}} min', hours: '{{hours}} h', both: '{{hours}} h {{minutes}} min' },
    // dayjs format strings.
    formats: {
        short: 'ddd D MMM',
        shortWithYear: 'D MMM YYYY',
        long: 'dddd D MMMM',
        longWithYear: 'ddd D MMMM YYYY',
        date: 'D MMM',
        dateWithYear: 'D MMM YYYY',
        month: 'MMMM YYYY',
        time12h: 'h:mm a',
        hour12h: 'h a'
    }
} as const;
