import compact from 'lodash/compact';
import Papa from 'papaparse';

import { i18n } from '@/lib/i18n';
import type { Mood } from '@/schemas/diary/diaryEntry';
import type { Day } from '@/schemas/fields';
import type { Note } from '@/schemas/notes/note';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** Short enough for a 255-byte file name when every character takes four bytes. */
const MAX_NAME_LENGTH = 50;

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv<Row extends object>(fields: (keyof Row & string)[], rows: Row[]): string {
    const cells = rows.map((row) => fields.map((field) => row[field]));
    return BYTE_ORDER_MARK + Papa.unparse<unknown[]>([fields, ...cells], { escapeFormulae: FORMULA_PATTERN });
}

/** Returns `name` as one path segment that is valid on Windows, macOS and Linux. */
export function formatPathSegment(name: string): string {
    const characters = [...name.replace(/[\p{Cc}\p{Cs}<>:"/\\|?*]/gu, ' ')].slice(0, MAX_NAME_LENGTH);
    const segment = characters.join('').replace(/^[\s.]+|[\s.]+$/g, '');
    return segment.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i, '$1_') || i18n.t('backup.readable.untitled');
}

export function formatNoteMarkdown({ title, body, tags }: Pick<Note, 'title' | 'body' | 'tags'>): string {
    const tagLine = tags.length > 0 && i18n.t('backup.readable.tags', { tags: tags.join(', ') });
    return `${compact([title && `# ${title}`, body, tagLine]).join('\n\n')}\n`;
}

export interface DayText {
    day: Day;
    text: string;
    mood?: Mood | null;
}

export function formatDayTextsMarkdown(dayTexts: DayText[]): string {
    const blocks = dayTexts.flatMap(({ day, text, mood }) => [
        `## ${day}`,
        mood && i18n.t('backup.readable.mood', { mood: i18n.t(`diary.moods.level${mood}`) }),
        text
    ]);
    return `${compact(blocks).join('\n\n')}\n`;
}
