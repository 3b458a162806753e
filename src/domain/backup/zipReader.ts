// Reads a zip through its central directory, one entry at a time. fflate's own readers either need the whole file
// in memory or search the content for entry boundaries, and neither verifies checksums.
import { inflateSync, strFromU8 } from 'fflate';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';

import { BackupError } from './BackupError';
import { zipMethods } from './ZipWriter';
import { calculateCrc32 } from './calculateCrc32';

const signatures = { localHeader: 0x04034b50, directoryHeader: 0x02014b50, end: 0x06054b50, zip64Locator: 0x07064b50 };
const recordSizes = { localHeader: 30, directoryHeader: 46, end: 22, zip64Locator: 20, zip64End: 56 };
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_ID = 1;
/** Stands in a 32-bit field whose value is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
/** Bounds the memory that a wrong size in a header can claim. */
const MAX_READ_BYTES = 64 * BYTES_PER_MEGABYTE;

export interface ZipSource {
    byteCount: number;
    readBytes: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface ZipEntry {
    path: string;
    method: number;
    crc: number;
    byteCount: number;
    compressedByteCount: number;
    headerOffset: number;
}

async function readRange(source: ZipSource, offset: number, length: number) {
    if (length > MAX_READ_BYTES || offset + length > source.byteCount) {
        throw new BackupError('damaged', `Cannot read ${length} bytes at offset ${offset} of ${source.byteCount}`);
    }
    const bytes = await source.readBytes(offset, length);
    /** Reads a little-endian unsigned integer of `size` bytes. */
    const readInteger = (position: number, size: 2 | 4 | 8) =>
        bytes.subarray(position, position + size).reduceRight((value, byte) => value * 256 + byte, 0);
    return { bytes, readInteger };
}

type ByteRange = Awaited<ReturnType<typeof readRange>>;

async function readCentralDirectory(source: ZipSource): Promise<ByteRange> {
    const tailLength = Math.min(source.byteCount, recordSizes.zip64Locator + recordSizes.end + MAX_COMMENT_BYTES);
    const tail = await readRange(source, source.byteCount - tailLength, tailLength);
    let endPosition = tailLength - recordSizes.end;
    while (endPosition >= 0 && tail.readInteger(endPosition, 4) !== signatures.end) {
        endPosition -= 1;
    }
    if (endPosition < 0) {
        const head = await readRange(source, 0, Math.min(source.byteCount, 4));
        const isTruncatedZip = head.readInteger(0, 4) === signatures.localHeader;
        throw new BackupError(isTruncatedZip ? 'damaged' : 'notBackup', 'The file has no end of central directory');
    }
    const locatorPosition = endPosition - recordSizes.zip64Locator;
    if (locatorPosition >= 0 && tail.readInteger(locatorPosition, 4) === signatures.zip64Locator) {
        const zip64End = await readRange(source, tail.readInteger(locatorPosition + 8, 8), recordSizes.zip64End);
        return readRange(source, zip64End.readInteger(48, 8), zip64End.readInteger(40, 8));
    }
    return readRange(source, tail.readInteger(endPosition + 16, 4), tail.readInteger(endPosition + 12, 4));
}

/** The Zip64 extra field lists only the values that overflow, in a fixed order. */
function applyZip64Values(entry: ZipEntry, { readInteger }: ByteRange, extraStart: number, extraEnd: number): ZipEntry {
    let position = extraStart;
    while (position < extraEnd && readInteger(position, 2) !== ZIP64_EXTRA_ID) {
        position += 4 + readInteger(position + 2, 2);
    }
    const fields = (['byteCount', 'compressedByteCount', 'headerOffset'] as const).filter(
        (field) => entry[field] === ZIP64_MARKER
    );
    const values = fields.map((field, index) => [field, readInteger(position + 4 + index * 8, 8)] as const);
    return { ...entry, ...Object.fromEntries(values) };
}

export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
    const directory = await readCentralDirectory(source);
    const { bytes, readInteger } = directory;
    const entries: ZipEntry[] = [];
    let position = 0;
    while (position < bytes.length) {
        if (readInteger(position, 4) !== signatures.directoryHeader) {
            throw new BackupError('damaged', `The central directory has no header at offset ${position}`);
        }
        const nameStart = position + recordSizes.directoryHeader;
        const extraStart = nameStart + readInteger(position + 28, 2);
        const extraEnd = extraStart + readInteger(position + 30, 2);
        const entry = {
            // Some Windows archivers write backslashes.
            path: strFromU8(bytes.subarray(nameStart, extraStart)).replaceAll('\\', '/'),
            method: readInteger(position + 10, 2),
            crc: readInteger(position + 16, 4),
            compressedByteCount: readInteger(position + 20, 4),
            byteCount: readInteger(position + 24, 4),
            headerOffset: readInteger(position + 42, 4)
        };
        entries.push(applyZip64Values(entry, directory, extraStart, extraEnd));
        position = extraEnd + readInteger(position + 32, 2);
    }
    return entries;
}

function inflateEntry({ path, byteCount }: ZipEntry, compressedBytes: Uint8Array): Uint8Array<ArrayBuffer> {
    try {
        // A fixed output buffer never grows, whatever the stream expands to.
        return inflateSync(compressedBytes, { out: new Uint8Array(Math.min(byteCount, MAX_READ_BYTES)) });
    } catch (cause) {
        throw new BackupError('damaged', `${path} is not valid DEFLATE data`, { cause });
    }
}

export async function readZipEntry(source: ZipSource, entry: ZipEntry): Promise<Uint8Array<ArrayBuffer>> {
    const header = await readRange(source, entry.headerOffset, recordSizes.localHeader);
    const headerSize = recordSizes.localHeader + header.readInteger(26, 2) + header.readInteger(28, 2);
    const { bytes } = await readRange(source, entry.headerOffset + headerSize, entry.compressedByteCount);
    const content = entry.method === zipMethods.stored ? bytes : inflateEntry(entry, bytes);
    if (content.length !== entry.byteCount || calculateCrc32(content) !== entry.crc) {
        throw new BackupError('damaged', `${entry.path} does not match its size or checksum`);
    }
    return content;
}
