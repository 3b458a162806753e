import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './FileStore';

function getMediaDirectory(): Directory {
    return new Directory(Paths.document, 'media');
}

function findFile(key: string): File | null {
    const file = new File(getMediaDirectory(), key);
    return file.exists ? file : null;
}

export const systemFileStore: FileStore = {
    async writeFile(key, bytes) {
        const mediaDirectory = getMediaDirectory();
        mediaDirectory.create({ idempotent: true });
        // Both directories are on one volume, so the move is a rename.
        const partialFile = new File(Paths.cache, `${key}.partial`);
        partialFile.create({ overwrite: true });
        partialFile.write(bytes);
        partialFile.moveSync(new File(mediaDirectory, key), { overwrite: true });
    },
    readFile: async (key) => findFile(key)?.bytes() ?? null,
    getFileUri: async (key) => findFile(key)?.uri ?? null,
    deleteFile: async (key) => findFile(key)?.delete(),
    async listKeys() {
        const mediaDirectory = getMediaDirectory();
        return mediaDirectory.exists ? mediaDirectory.list().map((file) => file.name) : [];
    }
};
