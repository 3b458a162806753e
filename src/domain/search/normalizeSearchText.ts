const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Letters that have no Unicode decomposition, and the quotes that phone keyboards substitute while typing. */
const replacements: Record<string, string> = {
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ß: 'ss',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    // SQLite stops matching at a NUL character.
    '\0': ' '
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(replacements).join('')}]`, 'g');

/** Joins `texts` and removes letter case and Latin accents. Stored text and queries both pass through it. */
export function normalizeSearchText(...texts: string[]): string {
    return texts
        .join('\n')
        .toLowerCase()
        .normalize('NFD')
        .replace(COMBINING_DIACRITICS, '')
        .replace(REPLACED_CHARACTERS, (character) => replacements[character] ?? character);
}

/** Splits `query` into normalized terms. A record matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
    return [...new Set(normalizeSearchText(query).split(/\s+/))].filter((term) => term !== '');
}
