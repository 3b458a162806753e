// A sandboxed preload script can require nothing but Electron, so every other import is a type.
import { contextBridge, ipcRenderer, type IpcRendererEvent } from 'electron';

import type { Command, COMMAND_EVENT_TYPE } from '../../protocol/commands';
import type { DesktopBridge } from '../../protocol/desktop';

export type Channel = 'command' | 'link';

const commandEventType: typeof COMMAND_EVENT_TYPE = 'fernday:command';

function subscribeToChannel<Message>(channel: Channel, listener: (message: Message) => void): () => void {
    // The event stays here, because its `sender` would give the page the whole of `ipcRenderer`.
    const forwardMessage = (_event: IpcRendererEvent, message: Message) => listener(message);
    ipcRenderer.on(channel, forwardMessage);
    return () => void ipcRenderer.off(channel, forwardMessage);
}

subscribeToChannel('command', (detail: Command) => window.dispatchEvent(new CustomEvent(commandEventType, { detail })));

const bridge: DesktopBridge = { subscribeToLinks: (listener) => subscribeToChannel('link', listener) };
contextBridge.exposeInMainWorld('ferndayDesktop', bridge);
