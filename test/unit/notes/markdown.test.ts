import { extractPlainText } from '@/domain/notes/extractPlainText';
import { continueList, type EditedText, type MarkdownFormat, toggleFormat } from '@/domain/notes/markdownEdits';
import { parseMarkdown, toggleCheckbox } from '@/domain/notes/parseMarkdown';

/** In `markedText`, one bar is the cursor and two bars enclose the selection. */
function parseSelection(markedText: string): EditedText {
    const start = markedText.indexOf('|');
    return {
        text: markedText.replaceAll('|', ''),
        selection: { start, end: Math.max(start, markedText.lastIndexOf('|') - 1) }
    };
}

describe('toggleFormat', () => {
    it.each<[MarkdownFormat, string, string]>([
        ['bold', 'Buy |milk |now', 'Buy **|milk|** now'],
        ['bold', 'Buy **|milk|**', 'Buy |milk|'],
        ['bold', 'Buy |', 'Buy **|**'],
        ['bold', '**milk|**', '**milk**|'],
        ['italic', '|milk|', '_|milk|_'],
        ['heading', 'Plan|', '# Plan|'],
        ['heading', '# Plan|', '## Plan|'],
        ['heading', '### Plan|', 'Plan|'],
        ['bulletList', 'a\n|', 'a\n- |'],
        ['bulletList', '- mi|lk', 'mi|lk'],
        ['numberedList', '|a\nb|', '|1. a\n2. b|'],
        ['checklist', '  - milk|', '  - [ ] milk|']
    ])('applies %s to %j', (format, input, expected) => {
        expect(toggleFormat(parseSelection(input), format)).toEqual(parseSelection(expected));
    });
});

describe('continueList', () => {
    it.each([
        ['- milk|', '- milk\n- |'],
        ['9. milk|', '9. milk\n10. |'],
        ['  - [x] milk|', '  - [x] milk\n  - [ ] |'],
        ['- milk\n- |', '- milk\n\n|']
    ])('handles Return in %j', (input, expected) => {
        expect(continueList(parseSelection(input))).toEqual(parseSelection(expected));
    });

    it('leaves Return after a heading to the input', () => {
        expect(continueList(parseSelection('# Plan|'))).toBeNull();
    });
});

describe('toggleCheckbox', () => {
    it.each([
        ['an identical item', '- [ ] a\n- [ ] a', '- [ ] a\n- [x] a'],
        ['a checked item', '- [X] a', '- [ ] a'],
        ['a nested item', '- [ ] a\n  - [ ] b', '- [ ] a\n  - [x] b'],
        ['a quoted item', '> 1. [ ] a', '> 1. [x] a'],
        ['an empty item', '- [ ] a\n- [ ]', '- [ ] a\n- [x]'],
        ['an item after a code block', '```\n- [ ] a\n```\n- [ ] a', '```\n- [ ] a\n```\n- [x] a'],
        ['an item after a Windows line end', '- [ ] a\r\n- [ ] b', '- [ ] a\r\n- [x] b']
    ])('toggles %s', (_description, source, expected) => {
        const checkbox = parseMarkdown(source).at(-1)?.checkbox;

        expect(checkbox && toggleCheckbox(source, checkbox)).toBe(expected);
    });
});

describe('parseMarkdown', () => {
    it('combines nested styles', () => {
        expect(parseMarkdown('**_a_**')[0]?.cells).toEqual([[{ text: 'a', isBold: true, isItalic: true }]]);
    });

    it('links a web address', () => {
        expect(parseMarkdown('[a](https://example.com)')[0]?.cells).toEqual([
            [{ text: 'a', url: 'https://example.com' }]
        ]);
    });

    it('does not link a script', () => {
        expect(parseMarkdown('[a](javascript:alert(1))')[0]?.cells).toEqual([[{ text: 'a' }]]);
    });
});

describe('extractPlainText', () => {
    it.each([
        ['# Plan\n**Buy** milk', 'Plan\nBuy milk'],
        ['- [x] a\n- [ ] b\n\n3. c', '✓ a\n○ b\n3. c'],
        ['```\n- [ ] a\n```', '- [ ] a'],
        ['<b>a</b> & b', '<b>a</b> & b'],
        ['a | b\n-|-\n1 | 2', 'a b\n1 2']
    ])('converts %j', (markdown, expected) => {
        expect(extractPlainText(markdown)).toBe(expected);
    });
});
