export const premium = {
    title: 'Premium',
    name: 'Fernday Premium',
    alwaysFree: 'Notes, handwriting and sync are always free.',
    thanks: 'Thank you for supporting Fernday.',
    noAds: 'No ads',
    colorThemes: 'Colour themes',
    widgetDesigns: 'Widget designs',
    banner: { title: 'Themes and widget designs', caption: 'Ad · Fernday Premium' },
    planLabel: 'Plan',
    plans: { monthly: 'Monthly', annual: 'Annual', lifetime: 'Lifetime' },
    terms: { monthly: 'Renews every month', annual: 'Renews every year', lifetime: 'Pay once' },
    buy: 'Continue',
    waiting: 'Waiting for the store',
    restore: 'Restore',
    active: { title: 'Premium is active', lifetime: 'Yours for good', until: 'Paid until {{day}}' },
    ended: 'Ended',
    lapsed: 'Your plan ended on {{day}}. Renew it and your theme and widget design come back.',
    unavailable: 'Purchases are not available in this version of Fernday. Everything else is yours to use.',
    pricesFailed: 'The prices could not be loaded. Check your connection.',
    outcomes: {
        cancelled: 'The purchase was cancelled.',
        failed: 'The store could not complete that. Please try again.',
        timedOut: 'The store is taking too long. If you paid, Premium unlocks as soon as it confirms.',
        nothingToRestore: 'There is no active purchase to restore on this store account.'
    },
    unlock: 'Unlock with Premium',
    locked: '{{name}}, needs Premium',
    theme: {
        title: 'Colour theme',
        preview: 'Preview',
        sampleTask: 'Choose a colour',
        names: {
            emerald: 'Emerald',
            ocean: 'Ocean',
            lavender: 'Lavender',
            rose: 'Rose',
            sunset: 'Sunset',
            graphite: 'Graphite'
        }
    }
} as const;
