const sourcesByDirective = {
    'default-src': "'self'",
    // SQLite and Skia are WebAssembly.
    'script-src': "'self' 'wasm-unsafe-eval'",
    // React Native Web writes its style sheet at run time.
    'style-src': "'self' 'unsafe-inline'",
    'img-src': "'self' blob: data:",
    // The server's address is a setting of the web export. Plain HTTP is for a server on this computer only.
    'connect-src': "'self' blob: data: https: http://localhost:*",
    'object-src': "'none'",
    'base-uri': "'none'",
    'form-action': "'none'"
};

export const CONTENT_SECURITY_POLICY = Object.entries(sourcesByDirective)
    .map(([directive, sources]) => `${directive} ${sources}`)
    .join('; ');
