import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import {
    accountSchema,
    INVITE_CODE_LENGTH,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_LIFETIME_MINUTES,
    type VerifyCodeReply
} from '../../protocol/account';
import type { AccountRepository, RepositorySet, StoredAccount } from '../Repositories';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';
import { buildSignInMail } from '../mail/buildSignInMail';

import { enforceRateLimit } from './enforceRateLimit';
import { hashSecret } from './hashSecret';

const MAX_CODE_ATTEMPTS = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
const TOKEN_BYTES = 32;
const DIGITS = '0123456789';
/** Omits 0, 1, I, L and O, which are easily confused. */
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateCode(alphabet: string, length: number): string {
    return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
    await enforceRateLimit(context, 'codesPerEmail', email);
    const code = generateCode(DIGITS, SIGN_IN_CODE_LENGTH);
    await context.repositories.signInCodes.saveCode({
        email,
        codeHash: hashSecret(`${email}:${code}`),
        expiresAt: context.clock.getCurrentTime() + CODE_LIFETIME_MS,
        attemptCount: 0
    });
    try {
        await context.mailer.sendMail(buildSignInMail(email, code));
    } catch (cause) {
        throw new RequestError('mail_unavailable', 'The mail server did not accept the message', { cause });
    }
}

async function findOrCreateAccount(accounts: AccountRepository, email: string): Promise<StoredAccount> {
    let account = await accounts.findByEmail(email);
    // Repeats only if the random invite code is taken.
    while (!account) {
        const inviteCode = generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
        await accounts.insertAccount({ userId: randomUUID(), email, inviteCode, checkpoint: randomUUID() });
        account = await accounts.findByEmail(email);
    }
    return account;
}

/** Creates the account of `email` if there is none, and a session for it. */
export async function createSession(accounts: AccountRepository, email: string): Promise<VerifyCodeReply> {
    const account = await findOrCreateAccount(accounts, email);
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await accounts.insertSession(hashSecret(token), account.userId);
    return { token, account: accountSchema.parse(account) };
}

export async function verifySignInCode(
    { repositories, clock }: ServerContext,
    email: string,
    code: string
): Promise<VerifyCodeReply> {
    const expiredError = new RequestError('expired_code', 'code is expired, used or out of attempts');
    // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
    const storedCode = await repositories.signInCodes.countAttempt(email);
    if (!storedCode || storedCode.expiresAt <= clock.getCurrentTime() || storedCode.attemptCount > MAX_CODE_ATTEMPTS) {
        throw expiredError;
    }
    if (storedCode.codeHash !== hashSecret(`${email}:${code}`)) {
        throw new RequestError('wrong_code', 'code does not match the last one sent to email');
    }
    if (!(await repositories.signInCodes.deleteCode(email, storedCode.codeHash))) {
        throw expiredError;
    }
    return createSession(repositories.accounts, email);
}

/** Serializes the account's transactions. Throws if the account was deleted after the request was authenticated. */
export async function lockOwnAccount(transaction: RepositorySet, userId: string): Promise<StoredAccount> {
    const account = await transaction.accounts.lockAccount(userId);
    if (!account) {
        throw new RequestError('unauthorized', `Account ${userId} no longer exists`);
    }
    return account;
}

export async function deleteAccount({ repositories, mediaStore }: ServerContext, userId: string): Promise<void> {
    await repositories.accounts.deleteAccount(userId);
    await mediaStore.deleteAllFiles(userId);
}
