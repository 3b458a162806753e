import type { IconName } from '@/components/ui/Icon';
import { palette } from '@/constants/palette';
import type { SearchKind } from '@/domain/search/SearchResult';

export const searchKindViews: Record<SearchKind, { icon: IconName; color: string }> = {
    event: { icon: 'calendar', color: palette.blue },
    task: { icon: 'check-square', color: palette.green },
    reminder: { icon: 'bell', color: palette.orange },
    note: { icon: 'file-text', color: palette.teal },
    diary: { icon: 'book', color: palette.amber },
    page: { icon: 'edit-3', color: palette.slate },
    log: { icon: 'activity', color: palette.red },
    anniversary: { icon: 'gift', color: palette.red },
    class: { icon: 'book-open', color: palette.purple },
    assignment: { icon: 'clipboard', color: palette.purple },
    exam: { icon: 'award', color: palette.purple }
};
