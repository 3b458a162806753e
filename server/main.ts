import { parseSettings } from './parseSettings';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
    const server = await startServer(parseSettings(process.env));
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => {
            server.log.info({ signal }, 'Finishing open requests before shutdown');
            setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
            void server.close();
        });
    }
}

runServer().catch((error: Error) => {
    console.error(`The server did not start. ${error.message}`);
    process.exitCode = 1;
});
