import { useMemo } from 'react';

import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { listCategories } from '@/database/settings/categoryRepository';
import { categoryTable } from '@/database/settings/categoryTable';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import type { Category, CategoryKind } from '@/schemas/settings/category';

/** Returns undefined until the categories have been read. */
export function useAllCategories(): Category[] | undefined {
    return useDatabaseQuery({ queryKey: ['categories'], tables: [categoryTable], query: listCategories });
}

export function useCategories(kind: CategoryKind): Category[] {
    const categories = useAllCategories();
    return useMemo(() => categories?.filter((category) => category.kind === kind) ?? [], [categories, kind]);
}

export function useCategory(categoryId: string | null): Category | undefined {
    return useAllCategories()?.find((category) => category.id === categoryId);
}

export function useCategoryColor(categoryId: string | null): string {
    return useCategory(categoryId)?.color ?? UNCATEGORIZED_COLOR;
}
