import type { Health } from './health/Health';
import type { PhotoPicker } from './photos/PhotoPicker';
import type { Printer } from './printing/Printer';

export interface LogPlatform {
    /** Null where the system keeps no step history. */
    health: Health | null;
    photoPicker: PhotoPicker;
    printer: Printer;
}
