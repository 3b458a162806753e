import { z } from 'zod';

import { idSchema, nameSchema } from '@/schemas/fields';

export const folderSchema = z.object({ id: idSchema, name: nameSchema, parentId: idSchema.nullable() });

export type Folder = z.infer<typeof folderSchema>;
