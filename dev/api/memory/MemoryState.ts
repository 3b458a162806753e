import type { Connection } from '@protocol/sharing';

import type { RateCounter, SignInCode, StoredAccount, StoredRecord, StoredShare } from '../../../server/Repositories';

export interface MemoryAccount {
    account: StoredAccount;
    tokenHashes: Set<string>;
    checkpoints: Set<string>;
    /** By `formatRecordKey`, in version order. */
    records: Map<string, StoredRecord>;
    mediaKeys: Set<string>;
}

/** The whole database as plain data, so that a deep copy is a backup. */
export interface MemoryState {
    accounts: Map<string, MemoryAccount>;
    signInCodes: Map<string, SignInCode>;
    rateCounters: Map<string, RateCounter>;
    connections: { id: string; ownerId: string; peerId: string; status: Connection['status'] }[];
    shares: StoredShare[];
}

export function createMemoryState(): MemoryState {
    return { accounts: new Map(), signInCodes: new Map(), rateCounters: new Map(), connections: [], shares: [] };
}

export function getMemoryAccount(state: MemoryState, userId: string): MemoryAccount {
    const entry = state.accounts.get(userId);
    if (!entry) {
        throw new Error(`Account ${userId} does not exist`);
    }
    return entry;
}

export function involvesAccount({ ownerId, peerId }: { ownerId: string; peerId: string }, userId: string): boolean {
    return ownerId === userId || peerId === userId;
}
