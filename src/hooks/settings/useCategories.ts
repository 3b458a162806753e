import { createContext, useContext } from 'react';

import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import type { Category, CategoryKind } from '@/schemas/settings/category';

/** Every category, or undefined until they have been read. */
export const CategoriesContext = createContext<Category[] | undefined>(undefined);

export function useAllCategories(): Category[] | undefined {
    return useContext(CategoriesContext);
}

export function useCategories(kind: CategoryKind): Category[] {
    const categories = useAllCategories();
    return categories?.filter((category) => category.kind === kind) ?? [];
}

export function useCategory(categoryId: string | null): Category | undefined {
    const categories = useAllCategories();
    return categories?.find((category) => category.id === categoryId);
}

export function useCategoryColor(categoryId: string | null): string {
    return useCategory(categoryId)?.color ?? UNCATEGORIZED_COLOR;
}
