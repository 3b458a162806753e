module.exports = {
    globDirectory: 'dist/web',
    globPatterns: ['**/*'],
    // This replaces the default, which would skip the fonts and WebAssembly under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.map'],
    // CanvasKit has 8 MB.
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // Expo puts a content hash in these file names, so the copies in the HTTP cache are current.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    // Google sign-in navigates to the server, which can share this origin.
    navigateFallbackDenylist: [/\/google\/callback/],
    // A new version waits until the app is closed, because an open page can still load the old version's chunks.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: 'dist/web/service-worker.js'
};
