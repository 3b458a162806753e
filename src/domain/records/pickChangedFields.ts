import isEqual from 'lodash/isEqual';

/** Returns the fields of `record` whose values differ from those of `baseRecord`. */
export function pickChangedFields<Data extends object>(record: Data, baseRecord: Data): Partial<Data> {
    const changedFields: Partial<Data> = {};
    for (const field in record) {
        if (!isEqual(record[field], baseRecord[field])) {
            changedFields[field] = record[field];
        }
    }
    return changedFields;
}
