import axios, { type AxiosAdapter, AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';
import type { FastifyInstance } from 'fastify';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { loadSession } from '@/services/sync/account/Session';

import { createMailbox } from '../../dev/api/createMailbox';
import { createStandInContext } from '../../dev/api/createStandInContext';
import type { ServerContext } from '../../server/ServerContext';
import { buildServer } from '../../server/buildServer';
import { createSession } from '../../server/services/accountService';

import { createTestClock, createTestPlatform, type TestPlatform } from './createTestPlatform';

export const API_ORIGIN = 'https://api.fernday.test';

const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);

/** Hands each request to the routes of `server` without opening a socket. */
function createInjectingAdapter(server: FastifyInstance): AxiosAdapter {
    return async (config: InternalAxiosRequestConfig<string | ArrayBuffer>) => {
        const body = config.data;
        const reply = await server.inject({
            method: methodSchema.parse(config.method),
            url: axios.getUri({ ...config, baseURL: '' }),
            headers: config.headers.toJSON(true),
            payload: typeof body === 'object' ? Buffer.from(body) : body
        });
        const response = {
            config,
            status: reply.statusCode,
            statusText: reply.statusMessage,
            headers: AxiosHeaders.from(mapValues(reply.headers, String)),
            data: config.responseType === 'arraybuffer' ? new Uint8Array(reply.rawPayload).buffer : reply.payload
        };
        if (!config.validateStatus?.(response.status)) {
            throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
        }
        return response;
    };
}

/** The real routes on the in-memory stand-ins, for simulated devices. */
export async function createTestServer(overrides: Partial<ServerContext> = {}) {
    const mailbox = createMailbox();
    const clock = createTestClock();
    const context: ServerContext = { ...createStandInContext(mailbox), clock, ...overrides };
    const httpAdapter = createInjectingAdapter(await buildServer(context));

    /** Returns a signed-out device that can reach this server. */
    function connectDevice(platform: TestPlatform = createTestPlatform()): TestPlatform {
        platform.config.apiBaseUrl = API_ORIGIN;
        platform.network.addHost(API_ORIGIN, httpAdapter);
        return platform;
    }

    /** Returns a new session of the account named `displayName`, creating the account if necessary. */
    async function createCredentials(displayName: string) {
        const email = `${displayName.toLowerCase()}@example.com`;
        const { token, account } = await createSession(context.repositories.accounts, email);
        await context.repositories.accounts.setDisplayName(account.userId, displayName);
        return { token, account: { ...account, displayName, email } };
    }

    async function createSignedInDevice(displayName = 'Owner', platform?: TestPlatform): Promise<TestPlatform> {
        const device = connectDevice(platform);
        await (await loadSession(device)).startSession(await createCredentials(displayName));
        return device;
    }

    return { context, clock, mailbox, httpAdapter, connectDevice, createCredentials, createSignedInDevice };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
