import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCategories } from '@/hooks/settings/useCategories';
import type { CategoryKind } from '@/schemas/settings/category';

interface CategoryChipsProps {
    kind: CategoryKind;
    /** Adds a first chip that stands for null. */
    noneLabel?: string;
    value: string | null;
    onChange: (categoryId: string | null) => void;
}

/** Selects one category; pressing the selected chip clears the selection. */
export function CategoryChips({ kind, noneLabel, value, onChange }: CategoryChipsProps) {
    const { t } = useTranslation();
    const categories = useCategories(kind);
    return (
        <ChipRow
            isScrollable
            label={t('settings.categories.label')}
        >
            {noneLabel && (
                <Chip
                    label={noneLabel}
                    isSelected={value === null}
                    onPress={() => onChange(null)}
                />
            )}
            {categories.map(({ id, name, color }) => (
                <Chip
                    key={id}
                    label={name}
                    color={color}
                    isSelected={id === value}
                    onPress={() => onChange(id === value ? null : id)}
                />
            ))}
        </ChipRow>
    );
}
