import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '7b0f5c1e-3a52-4d0b-9c6e-2f8a41d7e935';

/** Returns the version 5 uuid of a natural key, so that every device gives the same record the same id. */
export function deriveId(...keyParts: string[]): string {
    return createNameBasedUuid(JSON.stringify(keyParts), ID_NAMESPACE);
}
