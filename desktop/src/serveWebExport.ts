import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { app, net, protocol } from 'electron';

import { CONTENT_SECURITY_POLICY } from './contentSecurityPolicy';
import { APP_SCHEME } from './navigationRules';
import { resolveFilePath } from './resolveFilePath';

/** Must run before the app is ready. The database needs a secure context, and WebAssembly loads through fetch. */
export function registerAppScheme(): void {
    protocol.registerSchemesAsPrivileged([
        { scheme: APP_SCHEME, privileges: { standard: true, secure: true, supportFetchAPI: true, codeCache: true } }
    ]);
}

export function serveWebExport(): void {
    const webDirectory = app.isPackaged
        ? path.join(process.resourcesPath, 'web')
        : path.join(app.getAppPath(), '../dist/web');

    protocol.handle(APP_SCHEME, async (request) => {
        const filePath = resolveFilePath(webDirectory, request.url);
        if (!filePath) {
            return new Response(null, { status: 403 });
        }
        const file = await net.fetch(pathToFileURL(filePath).href);
        const headers = new Headers(file.headers);
        headers.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
        return new Response(file.body, { headers });
    });
}
