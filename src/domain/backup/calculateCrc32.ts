import { ZipPassThrough } from 'fflate';

/** fflate exposes its CRC-32 only through its zip streams. */
export function calculateCrc32(bytes: Uint8Array): number {
    const stream = new ZipPassThrough('');
    stream.ondata = () => undefined;
    stream.push(bytes, true);
    return stream.crc >>> 0;
}
