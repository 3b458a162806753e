import type { CoreServices } from '@/services/CoreServices';

import type { TaskControl } from './ProgressTracker';
import { type ExportSummary, writeBackup } from './writeBackup';

export type ExportResult = ExportSummary & { fileName: string };

/** Writes a backup and hands it to the system's share sheet, or downloads it on the desktop. */
export async function exportBackup(core: CoreServices, control: TaskControl): Promise<ExportResult> {
    const fileName = `fernday-${core.clockStore.getState().today}.zip`;
    let summary: ExportSummary = { itemCount: 0, mediaCount: 0, missingMediaCount: 0 };
    await core.platform.documentExchange.exportDocument({
        name: fileName,
        mimeType: 'application/zip',
        async writeContent(writeChunk) {
            summary = await writeBackup(core, writeChunk, control);
        }
    });
    return { ...summary, fileName };
}
