import { eq } from 'drizzle-orm';

import type { Day } from '@/schemas/fields';
import type { InkConflict } from '@/schemas/ink/inkConflict';

import type { Orm } from '../Database';

import { inkConflictTable } from './inkConflictTable';

export function listInkConflicts(orm: Orm, day: Day): Promise<InkConflict[]> {
    return orm.select().from(inkConflictTable).where(eq(inkConflictTable.day, day));
}
