import { sql } from 'drizzle-orm';

import { buildDefaultCategories } from '@/domain/settings/defaultCategories';
import type { Category } from '@/schemas/settings/category';

import type { Orm, Transaction } from '../Database';
import { insertDerivedRecords } from '../records/recordWrites';

import { categoryTable } from './categoryTable';

/** Returns every category in the order in which this device first stored it. */
export function listCategories(orm: Orm): Promise<Category[]> {
    return orm
        .select()
        .from(categoryTable)
        .orderBy(sql`rowid`);
}

export function insertDefaultCategories(transaction: Transaction): Promise<void> {
    return insertDerivedRecords(transaction, 'category', buildDefaultCategories());
}
