import type { RecordData } from './RecordVersion';

/** Returns the fields of `data` that `record` lacks, or null if there are none. */
export function pickUnknownFields(data: RecordData | null, record: object | null): RecordData | null {
    const entries = Object.entries(data ?? {}).filter(([field]) => !record || !Object.hasOwn(record, field));
    return entries.length > 0 ? Object.fromEntries(entries) : null;
}
