import { createApiClient } from '@/lib/apiClient';
import { postCodeRequest, postCodeVerification } from '@/services/sync/api/accountApi';

import type { ProductionServer } from './spawnProductionServer';

/** Signs in as the app does, and returns the account with a client for it. */
export async function signInOverHttp({ url, mailbox }: ProductionServer, email: string) {
    const publicApi = createApiClient({ baseURL: url });
    await postCodeRequest(publicApi, email);
    const { token, account } = await postCodeVerification(publicApi, email, mailbox.readSignInCode(email));
    return { ...account, api: createApiClient({ baseURL: url, headers: { Authorization: `Bearer ${token}` } }) };
}
