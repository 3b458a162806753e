/** Metro resolves an imported asset to an id that `Image` and expo-asset accept. */
declare module '*.png' {
    const assetId: number;
    export default assetId;
}

declare module '*.wasm' {
    const assetId: number;
    export default assetId;
}
