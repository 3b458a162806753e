import { z } from 'zod';

import { deriveId } from '@/domain/records/deriveId';

import { idSchema } from '../fields';

/** There is one configuration, which every device shares. */
export const LOG_TAB_CONFIG_ID = deriveId('logTabConfig');

export const logTabConfigSchema = z.object({
    id: idSchema,
    /** `type` is any string, because a newer release can add cards. */
    cards: z.array(z.object({ type: z.string(), visible: z.boolean(), order: z.int() }))
});

export type LogTabConfig = z.infer<typeof logTabConfigSchema>;
