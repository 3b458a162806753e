import { createHash } from 'node:crypto';

import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import escape from 'lodash/escape';
import { z } from 'zod';

import { addDays } from '@/domain/dates/days';
import type { Day } from '@/schemas/fields';

import { createGoogleStandIn, type GoogleStandIn, STAND_IN_ACCOUNT } from './GoogleStandIn';
import { standInPaths } from './standInAddresses';

const authorizationQuerySchema = z.object({ redirect_uri: z.url(), state: z.string(), code_challenge: z.string() });
const tokenBodySchema = z.object({ code: z.string(), code_verifier: z.string(), refresh_token: z.string() }).partial();

function addSampleEvents({ primaryCalendar, holidayCalendar }: GoogleStandIn, today: Day): void {
    const buildTime = (dayOffset: number, time: string) => ({
        dateTime: `${addDays(today, dayOffset)}T${time}:00Z`,
        timeZone: 'UTC'
    });
    primaryCalendar.saveEvent({
        id: 'sample1',
        summary: 'Budget meeting',
        location: 'Room 2',
        start: buildTime(0, '15:00'),
        end: buildTime(0, '16:00')
    });
    primaryCalendar.saveEvent({
        id: 'sample2',
        summary: 'One-to-one',
        start: buildTime(-1, '11:00'),
        end: buildTime(-1, '11:30'),
        recurrence: ['RRULE:FREQ=WEEKLY']
    });
    holidayCalendar.saveEvent({
        id: 'sample3',
        summary: 'Public holiday',
        start: { date: addDays(today, 11) },
        end: { date: addDays(today, 12) }
    });
}

function renderConsentPage({ redirect_uri, state, code_challenge }: z.infer<typeof authorizationQuerySchema>): string {
    const buildLink = (result: Record<string, string>) =>
        escape(`${redirect_uri}?${new URLSearchParams({ state, ...result })}`);
    return `<!doctype html><meta name="viewport" content="width=device-width"><title>Google stand-in</title>
        <body style="font: 16px sans-serif; padding: 24px"><h1>Google stand-in</h1>
        <p>Let Fernday use the calendars of ${STAND_IN_ACCOUNT}?</p>
        <a href="${buildLink({ code: code_challenge })}">Allow</a> &middot; <a href="${buildLink({ error: 'access_denied' })}">Deny</a>`;
}

/** Serves the stand-in over HTTP, with sample events around `today`. The caller listens and closes. */
export async function buildGoogleStandInServer(today: Day): Promise<FastifyInstance> {
    const google = createGoogleStandIn();
    addSampleEvents(google, today);
    const server = Fastify({ forceCloseConnections: true });
    await server.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
    server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
        done(null, Object.fromEntries(new URLSearchParams(String(body))))
    );

    server.get(standInPaths.authorization, (request, reply) =>
        reply.type('text/html').send(renderConsentPage(authorizationQuerySchema.parse(request.query)))
    );

    server.post(standInPaths.token, (request, reply) => {
        const { code, code_verifier = '', refresh_token } = tokenBodySchema.parse(request.body);
        // The code is the PKCE challenge itself, so only the matching verifier redeems it.
        const isValid = refresh_token ?? code === createHash('sha256').update(code_verifier).digest('base64url');
        const tokens = isValid && google.issueTokens(refresh_token);
        if (!tokens) {
            return reply.code(400).send({ error: 'invalid_grant' });
        }
        return reply.send({
            access_token: tokens.accessToken,
            refresh_token: tokens.refreshToken ?? undefined,
            expires_in: tokens.expiresInSeconds,
            token_type: 'Bearer'
        });
    });

    server.route({
        method: ['GET', 'POST', 'PATCH', 'DELETE'],
        url: `${standInPaths.calendarApi}/*`,
        handler({ method, url, headers, body }, reply) {
            const result = google.handleApiRequest({
                method,
                url: url.slice(standInPaths.calendarApi.length),
                headers,
                body
            });
            return reply.code(result.status).send(result.body);
        }
    });
    return server;
}
