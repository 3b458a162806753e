import { palette } from '@/constants/palette';
import { addDays } from '@/domain/dates/days';
import type { LogEntry } from '@/schemas/log/logEntry';

import type { SeedContext } from './Seeder';
import { drawLandscapePng } from './drawLandscapePng';

const samplePhotos = [
    { offset: 0, note: 'Frost on the hills', skyColor: palette.blue, landColor: palette.teal },
    { offset: -5, note: 'Sunset after the market', skyColor: palette.orange, landColor: palette.purple },
    { offset: -11, note: 'Above the beech wood', skyColor: palette.amber, landColor: palette.green },
    { offset: -11, note: '', skyColor: palette.teal, landColor: palette.slate },
    { offset: -20, note: 'Evening walk', skyColor: palette.red, landColor: palette.slate }
];

/** Writes the files of the sample photos and returns their entries. */
export async function storeSamplePhotos({ transaction, today, platform }: SeedContext): Promise<LogEntry[]> {
    const entries: LogEntry[] = [];
    for (const [index, { offset, note, skyColor, landColor }] of samplePhotos.entries()) {
        const id = transaction.generateId();
        const photoKey = `${id}.png`;
        await platform?.fileStore.writeFile(photoKey, drawLandscapePng(skyColor, landColor, index));
        entries.push({
            id,
            type: 'photo',
            day: addDays(today, offset),
            time: '09:00',
            note,
            source: 'manual',
            photoKey
        });
    }
    return entries;
}
