import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { WEB_PORT } from '../../dev/browser/browserSettings';

const PRODUCTION_PORT = WEB_PORT + 20;
export const PRODUCTION_URL = `http://localhost:${PRODUCTION_PORT}`;

/** Serves the output of `npm run build:web` with `headers`. Returns a function that stops the server. */
export async function serveProductionExport(headers: Record<string, string> = {}): Promise<() => void> {
    const serveFile = sirv('dist/web', { single: true });
    const server = createServer((request, response) => {
        // With the HTTP cache off, only the service worker can answer while offline.
        response.setHeaders(new Headers({ 'Cache-Control': 'no-store', ...headers }));
        serveFile(request, response);
    });
    await once(server.listen(PRODUCTION_PORT, 'localhost'), 'listening');
    return () => server.close().closeAllConnections();
}
