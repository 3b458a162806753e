import type { Stroke } from '@/schemas/ink/inkDocument';

const MAX_BATCH_SIZE = 24;

const batchesByFirstStroke = new WeakMap<Stroke, Stroke[]>();

function reuseCachedBatch(batch: [Stroke, ...Stroke[]]): Stroke[] {
    const cachedBatch = batchesByFirstStroke.get(batch[0]);
    if (cachedBatch?.length === batch.length && cachedBatch.every((stroke, index) => stroke === batch[index])) {
        return cachedBatch;
    }
    batchesByFirstStroke.set(batch[0], batch);
    return batch;
}

/**
 * Splits `strokes` into consecutive batches. A batch whose strokes are unchanged is the same array as in the previous
 * call, so adding or erasing a stroke invalidates the drawing of one batch only.
 */
export function groupStrokes(strokes: Stroke[]): Stroke[][] {
    const batches: [Stroke, ...Stroke[]][] = [];
    for (const stroke of strokes) {
        const lastBatch = batches.at(-1);
        if (lastBatch && lastBatch.length < MAX_BATCH_SIZE && !batchesByFirstStroke.has(stroke)) {
            lastBatch.push(stroke);
        } else {
            batches.push([stroke]);
        }
    }
    return batches.map(reuseCachedBatch);
}
