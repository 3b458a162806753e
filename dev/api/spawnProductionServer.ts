import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createMailbox, type Mailbox } from './createMailbox';
import type { TemporaryStorage } from './createTemporaryStorage';
import { listenOnLoopback } from './listenOnLoopback';

function createSmtpServer(mailbox: Mailbox): SMTPServer {
    return new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, { envelope }, callback) {
            text(stream)
                .then((message) => mailbox.sendMail({ to: envelope.rcptTo[0]?.address ?? '', text: message }))
                .then(() => callback(), callback);
        }
    });
}

/** Runs server/main.ts in its own process, on `storage` and a loopback SMTP server that delivers to `mailbox`. */
export async function spawnProductionServer(storage: TemporaryStorage, settings: Record<string, string> = {}) {
    const mailbox = createMailbox();
    const smtpServer = createSmtpServer(mailbox);
    const smtpPort = await listenOnLoopback(smtpServer.server);
    const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
        cwd: path.join(__dirname, '../../server'),
        stdio: ['ignore', 'pipe', 'pipe'],
        env: {
            NODE_ENV: 'production',
            DATABASE_URL: storage.databaseUrl,
            MEDIA_DIRECTORY: storage.mediaDirectory,
            SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
            MAIL_FROM: 'Fernday <fernday@example.com>',
            PORT: '0',
            ...settings
        }
    });
    const errorOutput = text(child.stderr);
    const exit = once(child, 'close').finally(() => smtpServer.server.close());
    const logLines: string[] = [];

    const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            logLines.push(line);
            const address = line.match(/Server listening at ([^"]+)/)?.[1];
            if (address) {
                resolve(address);
            }
        });
        exit.then(async () => reject(new Error(await errorOutput)), reject);
    });

    return {
        url,
        mailbox,
        logLines,
        processId: child.pid,
        /** Sends SIGTERM and returns the exit code. */
        stopServer: async () => {
            child.kill();
            await exit;
            return child.exitCode;
        }
    };
}

export type ProductionServer = Awaited<ReturnType<typeof spawnProductionServer>>;
