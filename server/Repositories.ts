import type { SharingAccount } from '../protocol/account';
import type { Connection, Share } from '../protocol/sharing';
import type { RecordKey } from '../protocol/sync';

export interface StoredAccount extends SharingAccount {
    email: string;
    /** The version of the account's most recently stored record. */
    syncVersion: number;
    /** The most recent entry of the account's checkpoint list. */
    checkpoint: string;
    /** The size of the account's records and media files. */
    storedBytes: number;
}

export type NewAccount = Pick<StoredAccount, 'userId' | 'email' | 'inviteCode' | 'checkpoint'>;

export interface AccountRepository {
    /** Does nothing if the email or the invite code is taken. */
    insertAccount: (account: NewAccount) => Promise<void>;
    findByEmail: (email: string) => Promise<StoredAccount | null>;
    findByInviteCode: (inviteCode: string) => Promise<StoredAccount | null>;
    findBySession: (tokenHash: string) => Promise<StoredAccount | null>;
    /** Returns the account and blocks other transactions that lock it until this one ends. */
    lockAccount: (userId: string) => Promise<StoredAccount | null>;
    setDisplayName: (userId: string, displayName: string) => Promise<void>;
    /** Atomically deletes the account with its sessions, records, media rows, connections and shares. */
    deleteAccount: (userId: string) => Promise<void>;
    insertSession: (tokenHash: string, userId: string) => Promise<void>;
    deleteSession: (tokenHash: string) => Promise<void>;
}

export interface SignInCode {
    email: string;
    codeHash: string;
    expiresAt: number;
    attemptCount: number;
}

export interface SignInCodeRepository {
    /** Replaces any earlier code for the same email. */
    saveCode: (code: SignInCode) => Promise<void>;
    /** Atomically increments `attemptCount` and returns the updated code. */
    countAttempt: (email: string) => Promise<SignInCode | null>;
    /** Returns true for exactly one of any concurrent callers. */
    deleteCode: (email: string, codeHash: string) => Promise<boolean>;
}

export interface RateCounter {
    requestCount: number;
    expiresAt: number;
}

export interface RateCounterRepository {
    /** Atomically counts a request. An absent or expired counter starts a window of `windowMs`. */
    incrementCounter: (key: string, currentTime: number, windowMs: number) => Promise<RateCounter>;
}

export interface RecordSummary extends RecordKey {
    version: number;
    byteCount: number;
}

export interface StoredRecord extends RecordSummary {
    /** JSON text, because PostgreSQL's jsonb refuses U+0000 and lone surrogates. Null for a tombstone. */
    dataJson: string | null;
    updatedAt: number;
    writeIds: string[];
}

export interface RecordRepository {
    findSummaries: (userId: string, keys: RecordKey[]) => Promise<RecordSummary[]>;
    findRecords: (userId: string, keys: RecordKey[]) => Promise<StoredRecord[]>;
    /** Returns one batch of the records with a version in (`afterVersion`, `lastVersion`], in version order. */
    listRecordPage: (userId: string, afterVersion: number, lastVersion: number) => Promise<StoredRecord[]>;
    /** Stores `records` with the `syncVersion`, `storedBytes` and new `checkpoint` of `account`. */
    saveRecords: (account: StoredAccount, records: StoredRecord[]) => Promise<void>;
    hasCheckpoint: (userId: string, checkpoint: string) => Promise<boolean>;
}

export interface MediaRepository {
    hasFile: (userId: string, key: string) => Promise<boolean>;
    insertFile: (userId: string, key: string, byteCount: number) => Promise<void>;
}

export interface ConnectionRepository {
    listConnections: (userId: string) => Promise<Connection[]>;
    /** Returns the connection between two accounts, which cannot be deleted until this transaction ends. */
    lockConnection: (userId: string, peerId: string) => Promise<Connection | null>;
    insertInvitation: (id: string, ownerId: string, peerId: string) => Promise<void>;
    acceptInvitation: (id: string) => Promise<void>;
    /** Atomically deletes the connection with its shares in both directions. */
    deleteConnection: (id: string) => Promise<void>;
}

export interface StoredShare extends Omit<Share, 'payload'> {
    connectionId: string;
    payloadJson: string;
}

export interface ShareRepository {
    /** Returns the shares that the account sends or receives, in id order. */
    listShares: (userId: string) => Promise<StoredShare[]>;
    findShare: (id: string) => Promise<StoredShare | null>;
    /** Returns the payload size of the owner's shares other than `excludedId`. */
    countSentBytes: (ownerId: string, excludedId: string) => Promise<number>;
    saveShare: (share: StoredShare) => Promise<void>;
    deleteShare: (id: string) => Promise<void>;
}

export interface RepositorySet {
    accounts: AccountRepository;
    signInCodes: SignInCodeRepository;
    rateCounters: RateCounterRepository;
    records: RecordRepository;
    media: MediaRepository;
    connections: ConnectionRepository;
    shares: ShareRepository;
}

export interface Repositories extends RepositorySet {
    runTransaction: <Result>(operation: (transaction: RepositorySet) => Promise<Result>) => Promise<Result>;
    /** Rejects when the database does not answer. */
    checkHealth: () => Promise<void>;
}
