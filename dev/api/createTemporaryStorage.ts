import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';
import { z } from 'zod';

const { DATABASE_URL } = z
    .object({ DATABASE_URL: z.string().default('postgres://postgres:postgres@localhost:5432/postgres') })
    .parse(process.env);

async function executeAdminStatement(sql: string): Promise<void> {
    const client = new pg.Client(DATABASE_URL);
    try {
        await client.connect();
    } catch (cause) {
        const { host } = new URL(DATABASE_URL);
        throw new Error(`PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL.`, { cause });
    }
    await client.query(sql).finally(() => client.end());
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`, and an empty media directory. */
export async function createTemporaryStorage() {
    const databaseName = `fernday_test_${randomUUID().replaceAll('-', '')}`;
    await executeAdminStatement(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = databaseName;
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'fernday-media-'));
    return {
        databaseUrl: databaseUrl.href,
        mediaDirectory,
        removeStorage: async () => {
            await executeAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
            await rm(mediaDirectory, { recursive: true });
        }
    };
}

export type TemporaryStorage = Awaited<ReturnType<typeof createTemporaryStorage>>;
