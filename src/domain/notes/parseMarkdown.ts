import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

export interface MarkdownSpan {
    text: string;
    isBold?: boolean;
    isItalic?: boolean;
    isStruck?: boolean;
    isCode?: boolean;
    url?: string;
}

export interface MarkdownCheckbox {
    isChecked: boolean;
    /** The offset in the source of the character between the brackets. */
    offset: number;
}

/** Nested lists and quotes are flattened into blocks that record their depth. */
export interface MarkdownBlock {
    kind: 'paragraph' | 'heading' | 'code' | 'rule' | 'tableRow';
    /** The cells of a table row. Every other kind has exactly one. */
    cells: MarkdownSpan[][];
    headingLevel?: number;
    listDepth: number;
    isQuoted: boolean;
    /** Set on the first block of a list item. */
    listLabel?: string;
    checkbox?: MarkdownCheckbox;
}

type BlockContext = Pick<MarkdownBlock, 'listDepth' | 'isQuoted'>;

const SAFE_URL = /^(https?|mailto|tel):/i;
const CHECKBOX_PREFIX = /^[ \t>]*(?:(?:[-*+]|\d+[.)]) +)+\[[ xX]\](?: |$)/gm;
const OFFSET_ANNOTATION = /\uFDD0(\d+)\uFDD1 ?/;

/** marked reports no source positions, so each checkbox's offset travels in its text, between two noncharacters. */
function annotateCheckboxes(source: string): string {
    return source.replace(
        CHECKBOX_PREFIX,
        (prefix: string, start: number) => `${prefix.trimEnd()} \uFDD0${start + prefix.indexOf('[') + 1}\uFDD1 `
    );
}

function removeAnnotations(text: string): string {
    return text.replace(new RegExp(OFFSET_ANNOTATION, 'g'), '');
}

/** `Token` also admits the tokens of marked extensions, of which none is installed. */
function isBuiltInToken(token: Token): token is MarkedToken {
    return 'raw' in token;
}

function convertSpans(tokens: Token[], style: Omit<MarkdownSpan, 'text'> = {}): MarkdownSpan[] {
    return tokens.filter(isBuiltInToken).flatMap((token): MarkdownSpan[] => {
        switch (token.type) {
            case 'checkbox':
                return [];
            case 'strong':
                return convertSpans(token.tokens, { ...style, isBold: true });
            case 'em':
                return convertSpans(token.tokens, { ...style, isItalic: true });
            case 'del':
                return convertSpans(token.tokens, { ...style, isStruck: true });
            case 'link':
            case 'image':
                return convertSpans(token.tokens, SAFE_URL.test(token.href) ? { ...style, url: token.href } : style);
            case 'codespan':
                return [{ ...style, isCode: true, text: removeAnnotations(token.text) }];
            case 'escape':
                return [{ ...style, text: token.text }];
            case 'br':
                return [{ text: '\n' }];
            default:
                return [{ ...style, text: removeAnnotations(token.raw) }];
        }
    });
}

function convertList({ items, ordered, start }: Tokens.List, context: BlockContext): MarkdownBlock[] {
    const itemContext = { ...context, listDepth: context.listDepth + 1 };
    const emptyBlock: MarkdownBlock = { ...itemContext, kind: 'paragraph', cells: [[]] };
    return items.flatMap((item, index) => {
        const [firstBlock = emptyBlock, ...otherBlocks] = convertBlocks(item.tokens, itemContext);
        const offset = item.task ? OFFSET_ANNOTATION.exec(item.text)?.[1] : undefined;
        const checkbox = offset ? { isChecked: item.checked === true, offset: Number(offset) } : undefined;
        return [{ listLabel: ordered ? `${Number(start) + index}.` : '•', checkbox, ...firstBlock }, ...otherBlocks];
    });
}

function convertBlocks(tokens: Token[], context: BlockContext): MarkdownBlock[] {
    return tokens.filter(isBuiltInToken).flatMap((token): MarkdownBlock[] => {
        switch (token.type) {
            case 'space':
            case 'checkbox':
                return [];
            case 'list':
                return convertList(token, context);
            case 'blockquote':
                return convertBlocks(token.tokens, { ...context, isQuoted: true });
            case 'heading':
                return [
                    { ...context, kind: 'heading', headingLevel: token.depth, cells: [convertSpans(token.tokens)] }
                ];
            case 'paragraph':
            case 'text':
                return [{ ...context, kind: 'paragraph', cells: [convertSpans(token.tokens ?? [token])] }];
            case 'code':
                return [{ ...context, kind: 'code', cells: [[{ text: removeAnnotations(token.text), isCode: true }]] }];
            case 'hr':
                return [{ ...context, kind: 'rule', cells: [[]] }];
            case 'table':
                return [token.header, ...token.rows].map((row) => ({
                    ...context,
                    kind: 'tableRow',
                    cells: row.map((cell) => convertSpans(cell.tokens, { isBold: cell.header }))
                }));
            default:
                return [{ ...context, kind: 'paragraph', cells: [[{ text: removeAnnotations(token.raw).trimEnd() }]] }];
        }
    });
}

/** Parses GitHub Flavored Markdown. HTML stays text, and an image becomes a link, so a note never loads anything. */
export function parseMarkdown(source: string): MarkdownBlock[] {
    const tokens = Lexer.lex(annotateCheckboxes(source), { gfm: true, breaks: true });
    return convertBlocks(tokens, { listDepth: 0, isQuoted: false });
}

export function getBlockText({ cells }: MarkdownBlock): string {
    return cells.map((spans) => spans.map((span) => span.text).join('')).join(' ');
}

export function toggleCheckbox(source: string, { offset, isChecked }: MarkdownCheckbox): string {
    return source.slice(0, offset) + (isChecked ? ' ' : 'x') + source.slice(offset + 1);
}
