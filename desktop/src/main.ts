import { app, BrowserWindow, Menu } from 'electron';

import { buildMenuTemplate } from './buildMenuTemplate';
import { createMainWindow } from './createMainWindow';
import { findLinkArgument, getStartUrl, LINK_SCHEME } from './navigationRules';
import type { Channel } from './preload';
import { registerAppScheme, serveWebExport } from './serveWebExport';

const isMac = process.platform === 'darwin';

/** The database admits one page at a time, so there is never a second window. */
function findWindow(): BrowserWindow | undefined {
    return BrowserWindow.getAllWindows()[0];
}

function sendMessage(channel: Channel, message: string) {
    findWindow()?.webContents.send(channel, message);
}

function showWindow(link?: string) {
    const window = findWindow();
    if (!window) {
        createMainWindow(getStartUrl(link));
        return;
    }
    if (window.isMinimized()) {
        window.restore();
    }
    window.focus();
    if (link) {
        sendMessage('link', link);
    }
}

function startApp() {
    registerAppScheme();
    // Windows shows notifications only for the id that the installer registered.
    if (process.platform === 'win32') {
        app.setAppUserModelId('app.fernday.planner');
    }
    if (app.isPackaged) {
        app.setAsDefaultProtocolClient(LINK_SCHEME);
    }

    const whenServing = app.whenReady().then(() => {
        serveWebExport();
        const template = buildMenuTemplate(isMac, (command) => sendMessage('command', command));
        Menu.setApplicationMenu(Menu.buildFromTemplate(template));
    });
    const showWindowWhenReady = (link?: string) => void whenServing.then(() => showWindow(link));

    // macOS reports the link that launched the app before `ready`, so that link opens the first window.
    app.on('open-url', (_event, link) => showWindowWhenReady(link));
    app.on('ready', () => showWindowWhenReady(findLinkArgument(process.argv)));
    app.on('second-instance', (_event, commandLine) => showWindowWhenReady(findLinkArgument(commandLine)));
    app.on('activate', () => showWindowWhenReady());
    app.on('window-all-closed', () => {
        if (!isMac) {
            app.quit();
        }
    });
}

if (app.requestSingleInstanceLock()) {
    startApp();
} else {
    app.quit();
}
