import { palette } from '@/constants/palette';
import { getLogCategoryId } from '@/domain/log/logColors';
import { useCategoryColor } from '@/hooks/settings/useCategories';
import type { LogType, MetricType } from '@/schemas/log/logType';

export function useLogColor(type: LogType | MetricType): string {
    const categoryColor = useCategoryColor(type === 'mood' ? null : getLogCategoryId(type));
    return type === 'mood' ? palette.amber : categoryColor;
}
