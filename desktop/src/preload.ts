// A sandboxed preload script can require nothing but Electron, so every other import is a type.
import { contextBridge, ipcRenderer, type IpcRendererEvent } from 'electron';

import type { DesktopBridge } from '../../src/platform/desktop/DesktopBridge';

export type Channel = 'menu-command' | 'link';

function subscribeToChannel<Message>(channel: Channel, listener: (message: Message) => void): () => void {
    // The event stays here, because its `sender` would give the page the whole of `ipcRenderer`.
    const forwardMessage = (_event: IpcRendererEvent, message: Message) => listener(message);
    ipcRenderer.on(channel, forwardMessage);
    return () => void ipcRenderer.off(channel, forwardMessage);
}

const bridge: DesktopBridge = {
    subscribeToMenuCommands: (listener) => subscribeToChannel('menu-command', listener),
    subscribeToLinks: (listener) => subscribeToChannel('link', listener)
};

contextBridge.exposeInMainWorld('ferndayDesktop', bridge);
