import { findFirstMatch } from '@/domain/search/highlightMatches';

import { getBlockText, type MarkdownBlock, parseMarkdown } from './parseMarkdown';

/** The number of source characters that fill any preview. */
export const EXCERPT_LENGTH = 400;

function formatBlock(block: MarkdownBlock): string {
    const checkboxLabel = block.checkbox?.isChecked ? '✓' : '○';
    const label = block.checkbox ? checkboxLabel : block.listLabel;
    return label ? `${label} ${getBlockText(block)}` : getBlockText(block);
}

/** Returns the part of `markdown` around the first match of `terms`, or else its start, without the markup. */
export function extractPlainText(markdown: string, terms: string[] = []): string {
    const matchOffset = findFirstMatch(markdown, terms);
    const excerpt = markdown.slice(Math.max(0, matchOffset - EXCERPT_LENGTH), matchOffset + EXCERPT_LENGTH);
    return parseMarkdown(excerpt)
        .map(formatBlock)
        .filter((line) => line !== '')
        .join('\n');
}
