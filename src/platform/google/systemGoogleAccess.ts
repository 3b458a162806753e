import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { encodeGoogleState } from '@protocol/google';

import type { GoogleAccess } from './GoogleAccess';
import { getAuthReturnUrl, openAuthBrowser } from './authBrowser';

export const systemGoogleAccess: GoogleAccess = {
    endpoints: {
        authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
        calendarApiUrl: 'https://www.googleapis.com/calendar/v3'
    },
    async requestAuthorization({ authorizationUrl, ...parameters }) {
        const request = new AuthRequest({
            ...parameters,
            state: encodeGoogleState(randomUUID(), getAuthReturnUrl()),
            // Google issues a refresh token to a web client only with both of these.
            prompt: Prompt.Consent,
            extraParams: { access_type: 'offline' }
        });
        // `promptAsync` would wait for `redirectUri`, which is the server's URL and not the app's.
        const returnUrl = await openAuthBrowser(
            await request.makeAuthUrlAsync({ authorizationEndpoint: authorizationUrl })
        );
        const result = returnUrl ? request.parseReturnUrl(returnUrl) : null;
        if (result?.type === 'error' && result.params.error !== 'access_denied') {
            throw new Error(`Google authorization failed with code "${result.error?.code}"`);
        }
        const code = result?.type === 'success' ? result.params.code : undefined;
        return code && request.codeVerifier ? { code, codeVerifier: request.codeVerifier } : null;
    }
};
