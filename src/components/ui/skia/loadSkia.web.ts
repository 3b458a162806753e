import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Downloads CanvasKit, which must be running before any module that imports Skia is evaluated. */
export function loadSkia(): Promise<void> {
    return LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
}
