import { acceptStatuses, type ApiClient } from '@/lib/apiClient';
import { accountSchema, type SharingAccount, type VerifyCodeReply, verifyCodeReplySchema } from '@protocol/account';

export async function postCodeRequest(api: ApiClient, email: string): Promise<void> {
    await api.post('/auth/request-code', { email }, acceptStatuses(204));
}

export async function postCodeVerification(api: ApiClient, email: string, code: string): Promise<VerifyCodeReply> {
    return verifyCodeReplySchema.parse((await api.post('/auth/verify-code', { email, code })).data);
}

export async function patchAccount(api: ApiClient, displayName: string): Promise<SharingAccount> {
    return accountSchema.parse((await api.patch('/account', { displayName })).data);
}

export async function postSignOut(api: ApiClient): Promise<void> {
    await api.post('/auth/sign-out', {}, acceptStatuses(204));
}

export async function postAccountDeletion(api: ApiClient): Promise<void> {
    await api.post('/auth/delete-account', {}, acceptStatuses(204));
}
