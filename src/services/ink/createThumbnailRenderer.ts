import type { SkCanvas } from '@shopify/react-native-skia';

import { lightTheme } from '@/constants/theme';
import { groupStrokes } from '@/domain/ink/groupStrokes';
import { PAGE_HEIGHT, PAGE_WIDTH, type Stroke } from '@/schemas/ink/inkDocument';

import { getBatchPicture, recordStrokes, type SkiaApi } from './inkRendering';
import type { RenderThumbnail } from './inkStorage';

const THUMBNAIL_WIDTH = 288;
const SCALE = THUMBNAIL_WIDTH / PAGE_WIDTH;

function renderPng(skia: SkiaApi, drawContent: (canvas: SkCanvas) => void): Uint8Array<ArrayBuffer> {
    const surface = skia.Surface.Make(THUMBNAIL_WIDTH, Math.round(PAGE_HEIGHT * SCALE));
    if (!surface) {
        throw new Error(`Skia could not allocate a surface of width ${THUMBNAIL_WIDTH}`);
    }
    drawContent(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const png = new Uint8Array(image.encodeToBytes());
    image.dispose();
    surface.dispose();
    return png;
}

/** Renders pages as PNG in the light theme. A page that extends the previous one is drawn on top of its image. */
export function createThumbnailRenderer(skia: SkiaApi): RenderThumbnail {
    const { surface: paperColor, text: inkColor } = lightTheme.colors;
    let previous: { strokes: Stroke[]; png: Uint8Array } | null = null;

    return (strokes) => {
        const base = previous?.strokes.every((stroke, index) => stroke === strokes[index]) ? previous : null;
        const baseImage = base && skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(base.png));
        const pictures =
            base && baseImage
                ? [recordStrokes(skia, strokes.slice(base.strokes.length), inkColor)]
                : groupStrokes(strokes).map((batch) => getBatchPicture(skia, batch, inkColor));
        const png = renderPng(skia, (canvas) => {
            canvas.clear(skia.Color(paperColor));
            if (baseImage) {
                canvas.drawImage(baseImage, 0, 0);
            }
            canvas.scale(SCALE, SCALE);
            pictures.forEach((picture) => canvas.drawPicture(picture));
        });
        baseImage?.dispose();
        previous = { strokes, png };
        return png;
    };
}
