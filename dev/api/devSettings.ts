import path from 'node:path';

import { z } from 'zod';

export const devSettings = z
    .object({
        APP_PORT: z.coerce.number().default(8081),
        DATABASE_URL: z.string().optional(),
        MEDIA_DIRECTORY: z.string().default(path.join(__dirname, '../../.cache/media'))
    })
    .parse(process.env);
