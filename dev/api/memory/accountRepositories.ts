import type { AccountRepository, RateCounterRepository, SignInCodeRepository } from '../../../server/Repositories';

import { getMemoryAccount, involvesAccount, type MemoryAccount, type MemoryState } from './MemoryState';

export function createAccountRepository(state: MemoryState): AccountRepository {
    function findAccount(isMatch: (entry: MemoryAccount) => boolean) {
        return [...state.accounts.values()].find(isMatch)?.account ?? null;
    }

    return {
        async insertAccount(fields) {
            if (
                !findAccount(
                    ({ account }) => account.email === fields.email || account.inviteCode === fields.inviteCode
                )
            ) {
                state.accounts.set(fields.userId, {
                    account: { ...fields, displayName: '', syncVersion: 0, storedBytes: 0 },
                    tokenHashes: new Set(),
                    checkpoints: new Set([fields.checkpoint]),
                    records: new Map(),
                    mediaKeys: new Set()
                });
            }
        },
        findByEmail: async (email) => findAccount(({ account }) => account.email === email),
        findByInviteCode: async (inviteCode) => findAccount(({ account }) => account.inviteCode === inviteCode),
        findBySession: async (tokenHash) => findAccount(({ tokenHashes }) => tokenHashes.has(tokenHash)),
        lockAccount: async (userId) => state.accounts.get(userId)?.account ?? null,
        async setDisplayName(userId, displayName) {
            const entry = getMemoryAccount(state, userId);
            entry.account = { ...entry.account, displayName };
        },
        async deleteAccount(userId) {
            state.accounts.delete(userId);
            state.connections = state.connections.filter((connection) => !involvesAccount(connection, userId));
            state.shares = state.shares.filter((share) => !involvesAccount(share, userId));
        },
        insertSession: async (tokenHash, userId) => void getMemoryAccount(state, userId).tokenHashes.add(tokenHash),
        deleteSession: async (tokenHash) => state.accounts.forEach(({ tokenHashes }) => tokenHashes.delete(tokenHash))
    };
}

export function createSignInCodeRepository(state: MemoryState): SignInCodeRepository {
    return {
        saveCode: async (code) => void state.signInCodes.set(code.email, { ...code }),
        async countAttempt(email) {
            const code = state.signInCodes.get(email);
            if (!code) {
                return null;
            }
            code.attemptCount += 1;
            return { ...code };
        },
        deleteCode: async (email, codeHash) =>
            state.signInCodes.get(email)?.codeHash === codeHash && state.signInCodes.delete(email)
    };
}

export function createRateCounterRepository(state: MemoryState): RateCounterRepository {
    return {
        async incrementCounter(key, currentTime, windowMs) {
            const previous = state.rateCounters.get(key);
            const counter =
                previous && previous.expiresAt > currentTime
                    ? { ...previous, requestCount: previous.requestCount + 1 }
                    : { requestCount: 1, expiresAt: currentTime + windowMs };
            state.rateCounters.set(key, counter);
            return counter;
        }
    };
}
