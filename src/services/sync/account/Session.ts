import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionStatus } from '@/domain/sync/getSyncStatus';
import { type ApiClient, ApiError, createApiClient } from '@/lib/apiClient';
import { logError } from '@/lib/logError';
import type { PlatformServices } from '@/platform/PlatformServices';
import { loadPersistedStore } from '@/stores/loadPersistedStore';
import { accountSchema } from '@protocol/account';

const STORAGE_KEY = 'session';

const sessionAccountSchema = accountSchema.extend({ email: z.string() });

export type SessionAccount = z.infer<typeof sessionAccountSchema>;

export interface Credentials {
    token: string;
    account: SessionAccount;
}

export interface SessionState {
    status: SessionStatus;
    /** Remains while the status is `expired`. */
    account: SessionAccount | null;
}

export interface ActiveSession {
    userId: string;
    token: string;
    /** Its requests are cancelled when the session ends, so no late reply reaches the next account's data. */
    api: ApiClient;
}

export interface Session {
    store: StoreApi<SessionState>;
    isActive: () => boolean;
    /** Throws an `ApiError` unless the session is active. */
    getActiveSession: () => ActiveSession;
    /** Returns a client that does not depend on the current session. */
    createClient: (token?: string) => ApiClient;
    startSession: (credentials: Credentials) => Promise<void>;
    setAccount: (account: SessionAccount) => void;
    endSession: () => Promise<void>;
}

type SessionPlatform = Pick<PlatformServices, 'config' | 'keyValueStore' | 'network' | 'tokenStore'>;

export async function loadSession({ config, keyValueStore, network, tokenStore }: SessionPlatform): Promise<Session> {
    const accountStore = await loadPersistedStore(keyValueStore, {
        key: STORAGE_KEY,
        schema: z.object({ account: sessionAccountSchema.nullable() }),
        defaults: { account: null }
    });
    const store = createStore<SessionState>(() => ({
        status: config.apiBaseUrl ? 'signedOut' : 'unavailable',
        account: null
    }));
    store.subscribe(({ account }) => accountStore.setState({ account }));
    let activeSession: ActiveSession | null = null;
    let abortController = new AbortController();

    function getClientDefaults(token?: string) {
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        return { baseURL: config.apiBaseUrl, adapter: network.httpAdapter, headers };
    }

    function deactivateSession(state: Partial<SessionState>) {
        abortController.abort();
        activeSession = null;
        store.setState(state);
    }

    function activateSession({ token, account }: Credentials) {
        abortController.abort();
        abortController = new AbortController();
        const api = createApiClient({ ...getClientDefaults(token), signal: abortController.signal }, ({ code }) => {
            if (code === 'unauthorized') {
                deactivateSession({ status: 'expired' });
            }
        });
        activeSession = { userId: account.userId, token, api };
        store.setState({ status: 'active', account });
    }

    // The iOS keychain outlives the app, so a token counts only together with a stored account.
    const { account: storedAccount } = accountStore.getState();
    if (storedAccount && config.apiBaseUrl) {
        const token = await tokenStore.readToken(STORAGE_KEY).catch((error) => logError('Reading the token', error));
        if (token) {
            activateSession({ token, account: storedAccount });
        } else {
            deactivateSession({ status: 'expired', account: storedAccount });
        }
    }

    return {
        store,
        isActive: () => activeSession !== null,
        getActiveSession() {
            if (!activeSession) {
                throw new ApiError('unauthorized', `The session status is "${store.getState().status}"`);
            }
            return activeSession;
        },
        createClient: (token) => createApiClient(getClientDefaults(token)),
        async startSession(credentials) {
            await tokenStore.writeToken(STORAGE_KEY, credentials.token);
            activateSession(credentials);
        },
        setAccount: (account) => store.setState({ account }),
        async endSession() {
            deactivateSession({ status: 'signedOut', account: null });
            await tokenStore.deleteToken(STORAGE_KEY);
        }
    };
}
