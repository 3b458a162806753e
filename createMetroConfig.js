const { getDefaultConfig } = require('expo/metro-config');

/** The app has two project roots: this directory and dev/. */
function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.watchFolders = [__dirname];
    // SQLite and Skia load as WebAssembly on the web.
    config.resolver.assetExts.push('wasm');
    // Inline requires evaluate a module on first use, so start-up runs only what the first screen needs.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true }
    });
    return config;
}

module.exports = { createMetroConfig };
