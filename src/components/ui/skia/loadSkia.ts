/** Skia is linked into the phone app, so there is nothing to download. */
export async function loadSkia(): Promise<void> {}
