const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Joins `texts` and removes letter case and Latin accents. Stored text and queries both pass through it. */
export function normalizeSearchText(...texts: string[]): string {
    return texts.join('\n').toLowerCase().normalize('NFD').replace(COMBINING_DIACRITICS, '');
}
