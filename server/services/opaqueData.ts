import { type OpaqueData, opaqueDataSchema } from '../../protocol/fields';
import { RequestError } from '../RequestError';

/** Deeper values could overflow the stack of this server or of a recipient's device when serialized. */
const MAX_DEPTH = 32;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
    if (typeof value !== 'object' || value === null) {
        return false;
    }
    return remainingDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

export function serializeOpaqueData(parameterName: string, data: OpaqueData): string {
    if (exceedsDepth(data, MAX_DEPTH)) {
        throw new RequestError('invalid_request', `${parameterName} is nested more than ${MAX_DEPTH} levels deep`);
    }
    return JSON.stringify(data);
}

export function parseOpaqueData(json: string): OpaqueData {
    return opaqueDataSchema.parse(JSON.parse(json));
}
