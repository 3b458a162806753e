import path from 'node:path';

import { BrowserWindow, Menu, nativeTheme, type Session, shell, type WebContents } from 'electron';

import { isAppUrl, isExternalUrl } from './navigationRules';

const allowedPermissions = ['notifications', 'clipboard-sanitized-write', 'loopback-network', 'local-network'];

function restrictPermissions(session: Session) {
    const isAllowed = (permission: string, url: string) => allowedPermissions.includes(permission) && isAppUrl(url);
    session.setPermissionCheckHandler((_contents, permission, origin) => isAllowed(permission, origin));
    session.setPermissionRequestHandler((_contents, permission, respond, { requestingUrl }) =>
        respond(isAllowed(permission, requestingUrl))
    );
}

function openIfExternal(url: string) {
    if (isExternalUrl(url)) {
        shell.openExternal(url).catch((error) => console.error('shell.openExternal failed:', error));
    }
}

function restrictNavigation(contents: WebContents) {
    contents.on('will-navigate', (event) => {
        if (!isAppUrl(event.url)) {
            event.preventDefault();
            openIfExternal(event.url);
        }
    });
    contents.setWindowOpenHandler(({ url }) => {
        openIfExternal(url);
        return { action: 'deny' };
    });
}

/** Electron has no context menu of its own. */
function addTextContextMenu(contents: WebContents) {
    contents.on('context-menu', (_event, { isEditable, editFlags }) => {
        if (isEditable || editFlags.canCopy) {
            Menu.buildFromTemplate([
                { role: 'cut', enabled: editFlags.canCut },
                { role: 'copy', enabled: editFlags.canCopy },
                { role: 'paste', enabled: editFlags.canPaste }
            ]).popup();
        }
    });
}

export function createMainWindow(startUrl: string): BrowserWindow {
    const window = new BrowserWindow({
        name: 'main',
        windowStatePersistence: true,
        width: 1280,
        height: 860,
        minWidth: 360,
        minHeight: 560,
        backgroundColor: nativeTheme.shouldUseDarkColors ? '#0d0d0d' : '#f5f6f8',
        webPreferences: {
            preload: path.join(__dirname, 'preload.js'),
            contextIsolation: true,
            sandbox: true,
            // Notifications fire from the page's timers, also while the window is minimised.
            backgroundThrottling: false
        }
    });
    restrictPermissions(window.webContents.session);
    restrictNavigation(window.webContents);
    addTextContextMenu(window.webContents);
    window.loadURL(startUrl).catch((error) => console.error(`Loading ${startUrl} failed:`, error));
    return window;
}
