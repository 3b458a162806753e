import { normalizeSearchText } from './normalizeSearchText';

const SNIPPET_LENGTH = 160;
const SNIPPET_LEAD_LENGTH = 24;

export interface TextSegment {
    text: string;
    isMatch: boolean;
}

/** Splits `text` into the segments that match one of the normalized `terms` and the segments between them. */
export function highlightMatches(text: string, terms: string[]): TextSegment[] {
    if (terms.length === 0) {
        return [{ text, isMatch: false }];
    }
    const normalizedText = normalizeSearchText(text);
    const isOffsetMatched = Array<boolean>(normalizedText.length).fill(false);
    for (const term of terms) {
        for (let start = normalizedText.indexOf(term); start >= 0; start = normalizedText.indexOf(term, start + 1)) {
            isOffsetMatched.fill(true, start, start + term.length);
        }
    }

    const segments: TextSegment[] = [];
    let offset = 0;
    for (const character of text) {
        const { length } = normalizeSearchText(character);
        const isMatch = isOffsetMatched.slice(offset, offset + length).includes(true);
        const lastSegment = segments.at(-1);
        // A combining accent normalizes to nothing and stays with its letter.
        if (lastSegment && (length === 0 || lastSegment.isMatch === isMatch)) {
            lastSegment.text += character;
        } else {
            segments.push({ text: character, isMatch });
        }
        offset += length;
    }
    return segments;
}

/** Finds by binary search the offset in `text` that corresponds to `normalizedOffset` in its normalized form. */
function findSourceOffset(text: string, normalizedOffset: number): number {
    let low = 0;
    let high = text.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (normalizeSearchText(text.slice(0, middle)).length < normalizedOffset) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** Returns the offset of the first match of any of the normalized `terms` in `text`, or 0 if there is none. */
export function findFirstMatch(text: string, terms: string[]): number {
    const normalizedText = normalizeSearchText(text);
    const offsets = terms.map((term) => normalizedText.indexOf(term)).filter((offset) => offset >= 0);
    return offsets.length > 0 ? findSourceOffset(text, Math.min(...offsets)) : 0;
}

/** Returns one line of `text` that starts shortly before the first match of `terms`. */
export function extractSnippet(text: string, terms: string[]): string {
    const line = text.replace(/\s+/g, ' ').trim();
    const matchOffset = findFirstMatch(line, terms);
    // Slicing arrays of code points never splits a surrogate pair.
    const rest = [...line.slice(matchOffset, matchOffset + 2 * SNIPPET_LENGTH)].slice(0, SNIPPET_LENGTH).join('');
    if (matchOffset <= 2 * SNIPPET_LEAD_LENGTH) {
        return line.slice(0, matchOffset) + rest;
    }
    const lead = [...line.slice(matchOffset - 2 * SNIPPET_LEAD_LENGTH, matchOffset)].slice(-SNIPPET_LEAD_LENGTH);
    return `…${lead.slice(lead.indexOf(' ') + 1).join('')}${rest}`;
}
