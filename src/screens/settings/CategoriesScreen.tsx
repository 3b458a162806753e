import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet } from '@/components/settings/CategorySheet';
import { RowCard } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { palette } from '@/constants/palette';
import { useCategories } from '@/hooks/settings/useCategories';
import { useTheme } from '@/hooks/ui/useTheme';
import { useAppServices } from '@/hooks/useAppServices';
import { type Category, type CategoryKind, categoryKinds } from '@/schemas/settings/category';

export function CategoriesScreen() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { generateId } = useAppServices().platform;
    const [kind, setKind] = useState<CategoryKind>('event');
    const [editedCategory, setEditedCategory] = useState<Category | null>(null);
    const categories = useCategories(kind);

    function startNewCategory() {
        const unusedColor = Object.values(palette).find((color) =>
            categories.every((category) => category.color !== color)
        );
        setEditedCategory({ id: generateId(), name: '', color: unusedColor ?? palette.red, kind });
    }

    return (
        <StackScreen title={t('settings.categories.title')}>
            <ScrollContent>
                <SegmentedControl
                    label={t('settings.categories.kindLabel')}
                    options={categoryKinds.map((value) => ({ value, label: t(`settings.categories.kinds.${value}`) }))}
                    value={kind}
                    onChange={setKind}
                />
                <RowCard>
                    {categories.map((category) => (
                        <ListRow
                            key={category.id}
                            icon="tag"
                            iconColor={category.color}
                            title={category.name}
                            onPress={() => setEditedCategory(category)}
                        >
                            <ColorDot
                                color={category.color}
                                size={16}
                            />
                        </ListRow>
                    ))}
                    {kind !== 'log' && (
                        <ListRow
                            icon="plus"
                            iconColor={colors.accent}
                            title={t('settings.categories.add')}
                            tone="accentText"
                            hasChevron={false}
                            onPress={startNewCategory}
                        />
                    )}
                </RowCard>
                <Notice text={t(kind === 'log' ? 'settings.categories.logHint' : 'settings.categories.deletionHint')} />
            </ScrollContent>
            {editedCategory && (
                <CategorySheet
                    category={editedCategory}
                    onClose={() => setEditedCategory(null)}
                />
            )}
        </StackScreen>
    );
}
