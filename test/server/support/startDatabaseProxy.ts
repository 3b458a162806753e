import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '../../../dev/api/listenOnLoopback';

/** Forwards a loopback port to the test database, so that a test can cut its own connections as a restart would. */
export async function startDatabaseProxy(databaseUrl: string) {
    const url = new URL(databaseUrl);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    const sockets = new Set<Socket>();
    let isAvailable = true;

    const proxy = createServer((socket) => {
        if (!isAvailable) {
            socket.destroy();
            return;
        }
        sockets.add(socket);
        pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    });
    url.host = `127.0.0.1:${await listenOnLoopback(proxy)}`;

    return {
        databaseUrl: url.href,
        setAvailable: (value: boolean) => {
            isAvailable = value;
            sockets.forEach((socket) => socket.destroy());
        },
        stopProxy: () => void proxy.close()
    };
}
