import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    type ImagePickerResult,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker, PickedPhoto } from './PhotoPicker';
import { consumeTemporaryFile } from './consumeTemporaryFile';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

async function readResizedJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const context = ImageManipulator.manipulate(uri);
    // The picker can report a size of 0, so the size comes from the decoded image.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > MAX_SIDE_PIXELS) {
        context.resize(original.width > original.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const resized = await context.renderAsync();
    try {
        const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return await consumeTemporaryFile(file.uri);
    } finally {
        [original, resized, context].forEach((nativeObject) => nativeObject.release());
    }
}

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
    return (assets ?? []).map(({ uri }) => ({ readJpeg: () => readResizedJpeg(uri) }));
}

async function takePhoto(): Promise<PickedPhoto[] | 'denied'> {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? listPickedPhotos(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
}

export const systemPhotoPicker: PhotoPicker = {
    pickFromLibrary: async () =>
        listPickedPhotos(await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true })),
    takePhoto: Platform.OS === 'web' ? null : takePhoto
};
