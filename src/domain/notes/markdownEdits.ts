export interface TextSelection {
    start: number;
    end: number;
}

export interface EditedText {
    text: string;
    selection: TextSelection;
}

export const markdownFormats = ['heading', 'bold', 'italic', 'bulletList', 'numberedList', 'checklist'] as const;
export type MarkdownFormat = (typeof markdownFormats)[number];

type LineFormat = Exclude<MarkdownFormat, 'bold' | 'italic'>;

const LINE_PARTS = /^([ \t]*)(#{1,6} |[-*+] \[[ xX]\] |[-*+] |\d+[.)] )?/;
const headingPrefixes = ['# ', '## ', '### '];

function splitLine(line: string) {
    const [lead = '', indent = '', prefix = ''] = LINE_PARTS.exec(line) ?? [];
    return { indent, prefix, content: line.slice(lead.length) };
}

function findListFormat(prefix: string): LineFormat | null {
    if (prefix === '' || prefix.startsWith('#')) {
        return null;
    }
    if (prefix.includes('[')) {
        return 'checklist';
    }
    return /^\d/.test(prefix) ? 'numberedList' : 'bulletList';
}

function findLineStart(text: string, offset: number): number {
    return text.slice(0, offset).lastIndexOf('\n') + 1;
}

function findLineEnd(text: string, offset: number): number {
    return `${text}\n`.indexOf('\n', offset);
}

/** A heading steps through three levels and then none. A list format is removed when it is applied again. */
function getNextPrefix(format: LineFormat, currentPrefix: string, lineIndex: number): string {
    if (format === 'heading') {
        return headingPrefixes[headingPrefixes.indexOf(currentPrefix) + 1] ?? '';
    }
    const prefixes = { bulletList: '- ', numberedList: `${lineIndex + 1}. `, checklist: '- [ ] ' };
    return findListFormat(currentPrefix) === format ? '' : prefixes[format];
}

function toggleLineFormat({ text, selection }: EditedText, format: LineFormat): EditedText {
    const start = findLineStart(text, selection.start);
    const end = findLineEnd(text, selection.end);
    const firstPrefix = splitLine(text.slice(start, end)).prefix;
    const replacement = text
        .slice(start, end)
        .split('\n')
        .map(splitLine)
        .map(({ indent, content }, index) => indent + getNextPrefix(format, firstPrefix, index) + content)
        .join('\n');
    const selectionEnd = Math.max(start, selection.end + replacement.length - (end - start));
    return {
        text: text.slice(0, start) + replacement + text.slice(end),
        selection: { start: selection.start === selection.end ? selectionEnd : start, end: selectionEnd }
    };
}

function toggleDelimiter({ text, selection }: EditedText, delimiter: string): EditedText {
    // Markdown ignores a delimiter that has whitespace on its inner side.
    const selectedText = text.slice(selection.start, selection.end);
    const content = selectedText.trim();
    const start = selection.start + selectedText.indexOf(content);
    const before = text.slice(0, start);
    const after = text.slice(start + content.length);

    const isApplied = before.endsWith(delimiter) && after.startsWith(delimiter);
    if (content === '' && !isApplied && after.startsWith(delimiter)) {
        // The cursor is at the end of formatted text, and steps out of it.
        return insertText(text, { start, end: start + delimiter.length }, delimiter);
    }
    const newBefore = isApplied ? before.slice(0, -delimiter.length) : before + delimiter;
    const newAfter = isApplied ? after.slice(delimiter.length) : delimiter + after;
    return {
        text: newBefore + content + newAfter,
        selection: { start: newBefore.length, end: newBefore.length + content.length }
    };
}

export function toggleFormat(editedText: EditedText, format: MarkdownFormat): EditedText {
    if (format === 'bold' || format === 'italic') {
        return toggleDelimiter(editedText, format === 'bold' ? '**' : '_');
    }
    return toggleLineFormat(editedText, format);
}

export function insertText(text: string, { start, end }: TextSelection, insertedText: string): EditedText {
    const cursor = start + insertedText.length;
    return { text: text.slice(0, start) + insertedText + text.slice(end), selection: { start: cursor, end: cursor } };
}

/** Returns the result of Return inside a list item: a new item or, after an empty one, the end of the list. */
export function continueList({ text, selection }: EditedText): EditedText | null {
    const start = findLineStart(text, selection.start);
    const { indent, prefix, content } = splitLine(text.slice(start, selection.start));
    const format = findListFormat(prefix);
    if (!format) {
        return null;
    }
    if (content === '' && findLineEnd(text, selection.end) === selection.end) {
        // Without a blank line, Markdown would join the next paragraph to the last item.
        return insertText(text, { start, end: selection.end }, '\n');
    }
    const nextPrefix = prefix.replace(/\d+/, (number) => String(Number(number) + 1)).replace(/\[.\]/, '[ ]');
    return insertText(text, selection, `\n${indent}${nextPrefix}`);
}
