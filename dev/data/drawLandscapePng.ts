import { strToU8, zlibSync } from 'fflate';

import { mixColors } from '@/lib/colors';

const WIDTH = 960;
const HEIGHT = 720;
const SUN_RADIUS = 70;
const HILL_COUNT = 3;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** Bit depth 8, indexed colour, and the default compression, filter and interlace methods. */
const PNG_FORMAT = [8, 3, 0, 0, 0];

function encodeUint32(value: number): number[] {
    return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function calculateCrc32(bytes: number[]): number {
    let crc = ~0;
    for (const byte of bytes) {
        crc ^= byte;
        for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
            crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
        }
    }
    return ~crc;
}

function encodeChunk(type: string, data: Iterable<number>): number[] {
    const body = [...strToU8(type), ...data];
    return [...encodeUint32(body.length - type.length), ...body, ...encodeUint32(calculateCrc32(body))];
}

/** Returns scanlines of palette indexes: 0 is the sky, 1 the sun, and the rest are hills from far to near. */
function drawScanlines(variant: number): Uint8Array {
    // Each scanline starts with a filter byte, which stays 0.
    const scanlines = new Uint8Array((WIDTH + 1) * HEIGHT);
    function fillColumn(x: number, top: number, bottom: number, colorIndex: number) {
        for (let y = Math.round(top); y < bottom; y++) {
            scanlines[y * (WIDTH + 1) + x + 1] = colorIndex;
        }
    }
    const sun = { x: WIDTH * (0.5 + 0.2 * Math.cos(variant * 2)), y: HEIGHT * 0.3 };
    for (let x = 0; x < WIDTH; x++) {
        const halfChord = Math.sqrt(Math.max(0, SUN_RADIUS ** 2 - (x - sun.x) ** 2));
        fillColumn(x, sun.y - halfChord, sun.y + halfChord, 1);
        for (let hillIndex = 0; hillIndex < HILL_COUNT; hillIndex++) {
            const wave = Math.sin(x / (110 + 50 * hillIndex) + variant + 2 * hillIndex);
            fillColumn(x, HEIGHT * (0.5 + 0.16 * hillIndex + 0.06 * wave), HEIGHT, 2 + hillIndex);
        }
    }
    return scanlines;
}

/** Draws a sun above hills, as a stand-in for a photograph. `variant` moves them. */
export function drawLandscapePng(skyColor: string, landColor: string, variant: number): Uint8Array<ArrayBuffer> {
    const colors = [
        mixColors(skyColor, '#ffffff', 0.4),
        '#fff8e1',
        mixColors(landColor, '#ffffff', 0.65),
        mixColors(landColor, '#000000', 0.85),
        mixColors(landColor, '#000000', 0.5)
    ];
    const channels = colors.flatMap((color) => color.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16));
    return new Uint8Array([
        ...PNG_SIGNATURE,
        ...encodeChunk('IHDR', [...encodeUint32(WIDTH), ...encodeUint32(HEIGHT), ...PNG_FORMAT]),
        ...encodeChunk('PLTE', channels),
        ...encodeChunk('IDAT', zlibSync(drawScanlines(variant))),
        ...encodeChunk('IEND', [])
    ]);
}
