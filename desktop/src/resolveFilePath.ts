import path from 'node:path';
import { unescape } from 'node:querystring';

import { isAppUrl } from './navigationRules';

/** The export's directories and the files at its root. Any other path is a screen, even one that contains a dot. */
const FILE_PATHNAME = /^\/((_expo|assets|icons)\/.+|[^/]+\.\w+)$/;

/** Returns the file under `webDirectory` that answers `url`, or null for a URL that leaves the app or the directory. */
export function resolveFilePath(webDirectory: string, url: string): string | null {
    if (!isAppUrl(url)) {
        return null;
    }
    const pathname = unescape(new URL(url).pathname);
    const filePath = path.join(webDirectory, FILE_PATHNAME.test(pathname) ? pathname : 'index.html');
    return filePath.startsWith(path.join(webDirectory, path.sep)) ? filePath : null;
}
