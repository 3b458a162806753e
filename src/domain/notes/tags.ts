import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

const MAX_SUGGESTION_COUNT = 12;

/** Splits `input` at commas and number signs. Each tag takes the letter case of the equal one in `knownTags`. */
export function parseTags(input: string, knownTags: string[]): string[] {
    return input
        .split(/,|(?:^|\s)#/)
        .map((tag) => tag.trim().replace(/^#+/, ''))
        .filter((tag) => tag !== '')
        .map((tag) => knownTags.find((knownTag) => knownTag.toLowerCase() === tag.toLowerCase()) ?? tag);
}

export function suggestTags(input: string, knownTags: string[], selectedTags: string[]): string[] {
    const term = normalizeSearchText(parseTags(input, []).at(-1) ?? '');
    return knownTags
        .filter((tag) => !selectedTags.includes(tag) && normalizeSearchText(tag).includes(term))
        .slice(0, MAX_SUGGESTION_COUNT);
}
