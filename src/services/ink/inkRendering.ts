import type { Skia, SkPicture } from '@shopify/react-native-skia';

import { appendStrokeOutline } from '@/domain/ink/appendStrokeOutline';
import { PAGE_HEIGHT, PAGE_WIDTH, type Stroke } from '@/schemas/ink/inkDocument';

/** Passed in because Skia loads on first use. */
export type SkiaApi = Omit<typeof Skia, 'Recorder'>;

const HIGHLIGHTER_OPACITY = 0.34;

/** Records `strokes` in page units. `defaultColor` is for strokes that have none. */
export function recordStrokes(skia: SkiaApi, strokes: Stroke[], defaultColor: string): SkPicture {
    'worklet';
    const recorder = skia.PictureRecorder();
    const canvas = recorder.beginRecording(skia.XYWHRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT));
    const paint = skia.Paint();
    const pathBuilder = skia.PathBuilder.Make();
    strokes.forEach((stroke, index) => {
        appendStrokeOutline(pathBuilder, stroke);
        // Creating a path costs more than extending one, so opaque strokes of the same colour share it.
        const next = strokes[index + 1];
        if (stroke.tool === 'pen' && next?.tool === 'pen' && next.color === stroke.color) {
            return;
        }
        const path = pathBuilder.detach();
        paint.setColor(skia.Color(stroke.color ?? defaultColor));
        paint.setAlphaf(stroke.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1);
        canvas.drawPath(path, paint);
        path.dispose();
    });
    const picture = recorder.finishRecordingAsPicture();
    // CanvasKit garbage-collects pictures, but not paths, paints or recorders.
    pathBuilder.dispose();
    paint.dispose();
    recorder.dispose();
    return picture;
}

const picturesByBatch = new WeakMap<Stroke[], Record<string, SkPicture>>();

/** Returns the picture of a batch from `groupStrokes`, recording it once per `defaultColor`. */
export function getBatchPicture(skia: SkiaApi, batch: Stroke[], defaultColor: string): SkPicture {
    const picturesByColor = picturesByBatch.get(batch) ?? {};
    picturesByColor[defaultColor] ??= recordStrokes(skia, batch, defaultColor);
    picturesByBatch.set(batch, picturesByColor);
    return picturesByColor[defaultColor];
}
