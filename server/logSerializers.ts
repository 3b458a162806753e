import type { FastifyError } from 'fastify';

/** Keeps codes, tokens, addresses and users' text out of the log. */
export const logSerializers = {
    // The query string can hold a Google authorization code.
    req: ({ method, url }: { method?: string; url?: string }) => ({ method, url: url?.split('?')[0] }),
    // The messages of PostgreSQL and SMTP errors can quote values, so only the code and the stack frames are logged.
    err: (error: FastifyError) => ({
        type: error.name,
        message: error.code,
        stack: (error.stack?.match(/^ +at .*$/gm) ?? []).join('\n')
    })
};
