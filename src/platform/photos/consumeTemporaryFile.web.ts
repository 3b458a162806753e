/** Returns the content of the blob at `uri` and releases the blob. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const response = await fetch(uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    URL.revokeObjectURL(uri);
    return bytes;
}
