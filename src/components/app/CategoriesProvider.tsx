import type { PropsWithChildren } from 'react';

import { listCategories } from '@/database/settings/categoryRepository';
import { categoryTable } from '@/database/settings/categoryTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { CategoriesContext } from '@/hooks/settings/useCategories';

/** Nearly every row shows a category's colour, so one query serves them all. */
export function CategoriesProvider({ children }: PropsWithChildren) {
    const categories = useDatabaseQuery({ queryKey: ['categories'], tables: [categoryTable], query: listCategories });
    return <CategoriesContext value={categories}>{children}</CategoriesContext>;
}
