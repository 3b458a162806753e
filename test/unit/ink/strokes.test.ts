import { appendStrokeOutline } from '@/domain/ink/appendStrokeOutline';
import { groupStrokes } from '@/domain/ink/groupStrokes';
import { decodeInkFile, encodeInkFile } from '@/domain/ink/inkFile';
import { eraseStrokes, mergeStrokes } from '@/domain/ink/strokeEdits';
import type { Stroke } from '@/schemas/ink/inkDocument';

import { buildStroke } from '../../support/noteBuilders';

function listOutlineCoordinates(fields: Partial<Stroke>): number[] {
    const coordinates: number[] = [];
    const addValues = (...values: number[]) => coordinates.push(...values);
    appendStrokeOutline(
        { moveTo: addValues, lineTo: addValues, quadTo: addValues, cubicTo: addValues, close: addValues },
        { ...buildStroke(), ...fields }
    );
    return coordinates;
}

describe('the outline of a stroke', () => {
    it.each([
        ['pen', 0, 16],
        ['pen', 50, 40],
        ['pen', 100, 64],
        ['highlighter', 100, 40]
    ] as const)('of a %s at pressure %d is %d wide', (tool, pressure, expectedWidth) => {
        const yValues = listOutlineCoordinates({ tool, points: [0, 0, pressure, 100, 0, pressure] }).filter(
            (_, index) => index % 2 === 1
        );

        expect(Math.max(...yValues) - Math.min(...yValues)).toBeCloseTo(expectedWidth);
    });

    it.each([
        ['a dot', [5, 5, 50]],
        ['a repeated point', [5, 5, 50, 5, 5, 50, 5, 5, 50]],
        ['a reversal', [0, 0, 50, 90, 0, 50, 0, 0, 50]]
    ])('is finite for %s', (_description, points) => {
        const coordinates = listOutlineCoordinates({ points });

        expect(new Set(coordinates.map(Number.isFinite))).toEqual(new Set([true]));
    });
});

describe('eraseStrokes', () => {
    it('removes a stroke that a fast move crosses between its points', () => {
        expect(eraseStrokes([buildStroke(1000), buildStroke(5000)], { x: 2000, y: 0 }, { x: 2000, y: 3000 })).toEqual([
            buildStroke(5000)
        ]);
    });

    it('keeps a stroke that ends before the eraser', () => {
        expect(eraseStrokes([buildStroke()], { x: 3200, y: 1000 }, { x: 3200, y: 1000 })).toHaveLength(1);
    });

    it('removes a dot with a tap', () => {
        expect(
            eraseStrokes([{ ...buildStroke(), points: [500, 500, 50] }], { x: 550, y: 500 }, { x: 550, y: 500 })
        ).toEqual([]);
    });
});

it('merges two pages without doubling the strokes that they share', () => {
    expect(mergeStrokes([buildStroke(1), buildStroke(2)], [buildStroke(1), buildStroke(3)])).toEqual([
        buildStroke(1),
        buildStroke(2),
        buildStroke(3)
    ]);
});

describe('groupStrokes', () => {
    it.each<[string, (strokes: Stroke[]) => Stroke[]]>([
        ['added', (strokes) => [...strokes, buildStroke()]],
        ['erased', (strokes) => strokes.filter((_, index) => index !== 30)]
    ])('replaces one batch when a stroke is %s', (_description, editStrokes) => {
        const strokes = Array.from({ length: 2000 }, (_, index) => buildStroke(index));
        const previousBatches = groupStrokes(strokes);

        const batches = groupStrokes(editStrokes(strokes));

        expect(batches.filter((batch) => !previousBatches.includes(batch))).toHaveLength(1);
    });
});

describe('the ink file', () => {
    it('is versioned JSON', () => {
        expect(new TextDecoder().decode(encodeInkFile({ paper: 'plain', strokes: [buildStroke()] }))).toBe(
            '{"version":1,"paper":"plain","strokes":[{"tool":"pen","color":null,"width":40,"points":[1000,1000,50,3000,1000,50]}]}'
        );
    });

    it('is refused when a point is incomplete', () => {
        const bytes = encodeInkFile({ paper: 'plain', strokes: [{ ...buildStroke(), points: [1, 2] }] });

        expect(() => decodeInkFile(bytes)).toThrow('points must hold x, y and pressure triples');
    });
});
