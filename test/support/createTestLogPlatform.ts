import type { PickedPhoto } from '@/platform/photos/PhotoPicker';
import type { Instant } from '@/schemas/fields';

export function createTestLogPlatform() {
    return {
        health: {
            checkAvailability: jest.fn(async () => true),
            checkPermission: jest.fn(async () => true),
            requestPermission: jest.fn(async () => true),
            getStepCount: jest.fn<Promise<number>, [Instant, Instant]>(async () => 0)
        },
        photoPicker: {
            pickFromLibrary: jest.fn(async (): Promise<PickedPhoto[]> => []),
            takePhoto: jest.fn(async (): Promise<PickedPhoto[] | 'denied'> => [])
        },
        printer: {
            printHtml: jest.fn<Promise<void>, [string]>(async () => undefined),
            sharePdf: jest.fn<Promise<void>, [string, string]>(async () => undefined)
        }
    };
}
