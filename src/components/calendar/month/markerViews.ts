import { logTypeIcons } from '@/components/log/logTypeIcons';
import type { IconName } from '@/components/ui/Icon';
import type { DayMarker, WritingMarkerKind } from '@/domain/calendar/DayMarker';
import { translateCached } from '@/lib/i18n';

const writingIcons: Record<WritingMarkerKind, IconName> = {
    diary: 'book',
    page: 'align-left',
    note: 'file-text',
    ink: 'edit-3'
};

function isWritingKind(kind: DayMarker['kind']): kind is WritingMarkerKind {
    return kind in writingIcons;
}

export function getMarkerIcon(kind: DayMarker['kind']): IconName {
    return isWritingKind(kind) ? writingIcons[kind] : logTypeIcons[kind];
}

export function getMarkerLabel(kind: DayMarker['kind']): string {
    return isWritingKind(kind) ? translateCached(`calendar.markers.${kind}`) : translateCached(`log.types.${kind}`);
}
