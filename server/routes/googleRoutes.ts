import {
    getReturnUrl,
    GOOGLE_CALLBACK_PATH,
    GOOGLE_TOKEN_PATH,
    googleCallbackQuerySchema,
    googleTokenRequestSchema
} from '../../protocol/google';
import { RequestError } from '../RequestError';
import type { ServerContext } from '../ServerContext';
import { enforceRateLimit } from '../services/enforceRateLimit';
import { requestGoogleToken } from '../services/googleService';

import { getClientAddress, type Router } from './Router';

const APP_PROTOCOL = 'fernday:';

function parseReturnUrl({ isOriginAllowed }: ServerContext, state: string): URL {
    const returnUrl = getReturnUrl(state);
    const url = URL.canParse(returnUrl) ? new URL(returnUrl) : null;
    if (!url || (url.protocol !== APP_PROTOCOL && !isOriginAllowed(`${url.protocol}//${url.host}`))) {
        throw new RequestError('invalid_request', 'state must name a return URL of the app or of an allowed origin');
    }
    return url;
}

export function addGoogleRoutes(router: Router, context: ServerContext): void {
    router.addHook('onRequest', (request) =>
        enforceRateLimit(context, 'googleRequestsPerAddress', getClientAddress(request))
    );

    router.get(GOOGLE_CALLBACK_PATH, { schema: { querystring: googleCallbackQuerySchema } }, (request, reply) => {
        const url = parseReturnUrl(context, request.query.state);
        for (const [name, value] of Object.entries(request.query)) {
            url.searchParams.set(name, value);
        }
        return reply.redirect(url.href);
    });

    router.post(GOOGLE_TOKEN_PATH, { schema: { body: googleTokenRequestSchema } }, (request) =>
        requestGoogleToken(context.google, request.body)
    );
}
