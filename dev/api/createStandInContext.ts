import type { ServerContext } from '../../server/ServerContext';
import type { Mailer } from '../../server/mail/Mailer';

import { createMemoryMediaStore } from './memory/createMemoryMediaStore';
import { createMemoryRepositories } from './memory/createMemoryRepositories';

/** A server context that needs no PostgreSQL, SMTP or disk, and answers any web origin. */
export function createStandInContext(mailer: Mailer): ServerContext {
    return {
        repositories: createMemoryRepositories(),
        mediaStore: createMemoryMediaStore(),
        mailer,
        clock: { getCurrentTime: Date.now },
        storageLimitBytes: 1024 ** 3,
        isOriginAllowed: (origin) => /^https?:/.test(origin),
        google: null
    };
}
