import { File } from 'expo-file-system';

/** Returns the content of the file at `uri` and deletes the file. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
}
