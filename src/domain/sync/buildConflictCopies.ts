import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { deriveId } from '@/domain/records/deriveId';
import { dayjs } from '@/lib/dayjs';
import { i18n } from '@/lib/i18n';
import { bodySchema, daySchema, idSchema, shortTextSchema } from '@/schemas/fields';
import type { InkConflict } from '@/schemas/ink/inkConflict';
import type { Note } from '@/schemas/notes/note';

import type { RecordData } from './RecordVersion';

export interface ConflictCopies {
    notes: Note[];
    inkConflicts: InkConflict[];
}

/** Reads only what a copy needs, so that text also survives in a record that this release cannot otherwise read. */
const originSchema = z.object({
    type: z.enum(['note', 'diaryEntry', 'dayPage']),
    id: idSchema,
    title: shortTextSchema.catch(''),
    body: bodySchema.catch(''),
    text: bodySchema.catch(''),
    day: daySchema.nullable().catch(null),
    folderId: idSchema.nullable().catch(null),
    inkFileKey: z.string().nullable().catch(null),
    thumbKey: z.string().nullable().catch(null)
});

type Origin = z.infer<typeof originSchema>;

function formatCopyTitle({ type, title, day }: Origin): string {
    const originTitle =
        type === 'note'
            ? title || i18n.t('sync.conflictCopy.untitledNote')
            : i18n.t(`sync.conflictCopy.${type}`, { date: dayjs(day).format(i18n.t('dates.formats.dateWithYear')) });
    const copyTitle = i18n.t('sync.conflictCopy.title', { title: originTitle });
    return copyTitle.length <= MAX_TITLE_LENGTH ? copyTitle : originTitle;
}

function buildNoteCopy(origin: Origin, body: string, updatedAt: number): Note {
    return {
        id: deriveId('conflictCopy', origin.id, body),
        title: formatCopyTitle(origin),
        body,
        folderId: origin.folderId,
        tags: [],
        pinned: false,
        categoryId: null,
        day: origin.day,
        updatedAt: new Date(updatedAt).toISOString(),
        trashedAt: null,
        conflictOrigin: { type: origin.type, id: origin.id }
    };
}

/** Each id derives from the origin and the losing content, so two devices that merge the same pair make one copy. */
export function buildConflictCopies(
    type: string,
    loserData: RecordData,
    updatedAt: number,
    isFieldLost: (field: string) => boolean
): ConflictCopies {
    const copies: ConflictCopies = { notes: [], inkConflicts: [] };
    const origin = originSchema.safeParse({ ...loserData, type }).data;
    if (!origin) {
        return copies;
    }
    const textField = origin.type === 'note' ? 'body' : 'text';
    if (origin[textField] !== '' && isFieldLost(textField)) {
        copies.notes.push(buildNoteCopy(origin, origin[textField], updatedAt));
    }
    const { id, day, inkFileKey, thumbKey } = origin;
    if (day && inkFileKey && isFieldLost('inkFileKey')) {
        copies.inkConflicts.push({ id: deriveId('inkConflict', id, inkFileKey), day, inkFileKey, thumbKey });
    }
    return copies;
}
