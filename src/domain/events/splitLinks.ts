/** Punctuation at the end belongs to the sentence around the link. */
const LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]])/i;

/** Splits plain text into spans, of which each web address has a `url`. */
export function splitLinks(text: string): { text: string; url?: string }[] {
    return text
        .split(LINK_PATTERN)
        .map((part, index) => (index % 2 === 1 ? { text: part, url: part } : { text: part }));
}
