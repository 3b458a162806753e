import { clearSharingData } from '@/database/sharing/clearSharingData';
import { eraseRecords } from '@/database/sync/eraseRecords';
import { findSyncPosition } from '@/database/sync/syncPositionRepository';
import { logUnexpectedError } from '@/lib/apiClient';
import type { CoreServices } from '@/services/CoreServices';

import type { SyncEngine } from '../SyncEngine';
import {
    patchAccount,
    postAccountDeletion,
    postCodeRequest,
    postCodeVerification,
    postSignOut
} from '../api/accountApi';

import type { Credentials, Session } from './Session';

/** What happens to the records on this device when it signs in. */
export type LocalDataChoice = 'add' | 'remove';

export interface AccountService {
    requestCode: (email: string) => Promise<void>;
    /** Exchanges a code for credentials. The device stays signed out until `signIn`. */
    verifyCode: (email: string, code: string) => Promise<Credentials>;
    setInitialName: (credentials: Credentials, displayName: string) => Promise<Credentials>;
    /** True when the records on this device were last synced with an account other than `userId`. */
    hasOtherAccountData: (userId: string) => Promise<boolean>;
    signIn: (credentials: Credentials, localDataChoice: LocalDataChoice) => Promise<void>;
    renameAccount: (displayName: string) => Promise<void>;
    /** Works offline, and keeps the records on this device. */
    signOut: () => Promise<void>;
    /** Downloads whatever only the server has, deletes the account and signs out. */
    deleteAccount: () => Promise<void>;
    /** Signs out, then removes every record and file from this device without syncing the removal. */
    eraseDevice: () => Promise<void>;
    /** Adds a step to `eraseDevice`, for an area that keeps personal data outside the synced tables. */
    registerEraseHandler: (eraseData: () => Promise<void>) => void;
}

export function createAccountService(
    { database, platform: { fileStore } }: CoreServices,
    session: Session,
    engine: SyncEngine
): AccountService {
    const eraseHandlers: (() => Promise<void>)[] = [];

    async function eraseSyncedData() {
        await database.runTransaction(eraseRecords);
        for (const key of await fileStore.listKeys()) {
            await fileStore.deleteFile(key);
        }
    }

    async function endSession() {
        await Promise.all([session.endSession(), database.runTransaction(clearSharingData)]);
    }

    async function signOut() {
        if (session.isActive()) {
            const api = session.createClient(session.getActiveSession().token);
            postSignOut(api).catch((error) => logUnexpectedError('Revoking the session', error));
        }
        if (session.store.getState().account) {
            await endSession();
        }
    }

    return {
        signOut,
        requestCode: (email) => postCodeRequest(session.createClient(), email),
        async verifyCode(email, code) {
            const { token, account } = await postCodeVerification(session.createClient(), email, code);
            return { token, account: { ...account, email } };
        },
        async setInitialName({ token, account }, displayName) {
            return {
                token,
                account: { ...account, ...(await patchAccount(session.createClient(token), displayName)) }
            };
        },
        async hasOtherAccountData(userId) {
            const position = await database.runQuery(findSyncPosition);
            return position !== null && position.userId !== userId;
        },
        async signIn(credentials, localDataChoice) {
            if (session.store.getState().account?.userId !== credentials.account.userId) {
                await endSession();
            }
            if (localDataChoice === 'remove') {
                await eraseSyncedData();
            }
            await session.startSession(credentials);
        },
        async renameAccount(displayName) {
            const renamedAccount = await patchAccount(session.getActiveSession().api, displayName);
            const { account } = session.store.getState();
            if (account) {
                session.setAccount({ ...account, ...renamedAccount });
            }
        },
        async deleteAccount() {
            await engine.downloadEverything();
            await postAccountDeletion(session.getActiveSession().api);
            await endSession();
        },
        async eraseDevice() {
            await signOut();
            await eraseSyncedData();
            await Promise.all(eraseHandlers.map((eraseData) => eraseData()));
        },
        registerEraseHandler: (eraseData) => void eraseHandlers.push(eraseData)
    };
}
