import { palette } from '@/constants/palette';
import { deriveId } from '@/domain/records/deriveId';
import { i18n } from '@/lib/i18n';
import { type Category, type CategoryKind, categoryKinds } from '@/schemas/settings/category';

const generalDefaults = [
    { key: 'work', color: palette.blue },
    { key: 'personal', color: palette.amber },
    { key: 'health', color: palette.green },
    { key: 'school', color: palette.purple }
] as const;

const logDefaults = [
    { key: 'weight', color: palette.blue },
    { key: 'bloodPressure', color: palette.red },
    { key: 'steps', color: palette.teal },
    { key: 'sleep', color: palette.purple },
    { key: 'workout', color: palette.green },
    { key: 'photo', color: palette.orange }
] as const;

export type DefaultCategoryKey = (typeof generalDefaults | typeof logDefaults)[number]['key'];

export function getDefaultCategoryId(kind: CategoryKind, key: DefaultCategoryKey): string {
    return deriveId('category', kind, key);
}

export function buildDefaultCategories(): Category[] {
    return categoryKinds.flatMap((kind) =>
        (kind === 'log' ? logDefaults : generalDefaults).map(({ key, color }) => ({
            id: getDefaultCategoryId(kind, key),
            name: i18n.t(`settings.defaultCategories.${key}`),
            color,
            kind
        }))
    );
}
