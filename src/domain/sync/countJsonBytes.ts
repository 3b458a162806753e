/** Returns the size of `value` as UTF-8 JSON. */
export function countJsonBytes(value: object): number {
    return new TextEncoder().encode(JSON.stringify(value)).length;
}
