import { z } from 'zod';

import { instantSchema } from '@/schemas/fields';
import { epochSchema, opaqueDataSchema, uuidSchema } from '@protocol/fields';
import { recordTypeSchema, writeIdsSchema } from '@protocol/sync';

export const BACKUP_FORMAT = 'fernday-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const backupPaths = { manifest: 'manifest.json', records: 'records/', media: 'media/', readable: 'readable/' };

/** The part of the manifest that every format version keeps. */
export const manifestHeaderSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    formatVersion: z.int(),
    /** The number of database migrations in the exporting release. */
    databaseVersion: z.int()
});

export const manifestSchema = manifestHeaderSchema.extend({
    exportedAt: instantSchema,
    /** Includes tombstones. */
    recordCount: z.int().min(0),
    mediaCount: z.int().min(0)
});

export type Manifest = z.infer<typeof manifestSchema>;

export const backupRecordSchema = z.object({
    type: recordTypeSchema,
    id: uuidSchema,
    data: opaqueDataSchema.nullable(),
    updatedAt: epochSchema,
    writeIds: writeIdsSchema,
    /** Marks data that the exporting release received from a newer one and could not read itself. */
    unreadable: z.literal(true).optional()
});

export type BackupRecord = z.infer<typeof backupRecordSchema>;
