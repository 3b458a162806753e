import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { convertDraftToFields } from '@/domain/events/eventFields';
import { formatEventTiming } from '@/domain/events/formatEventTiming';
import { useScopePrompt } from '@/hooks/events/useScopePrompt';
import { useViewer } from '@/hooks/events/useViewer';
import { useShareText } from '@/hooks/ui/useShareText';
import type { EventDraft, SeriesScope } from '@/schemas/events/event';

interface EventActionsProps {
    draft: EventDraft;
    /** Empty for an event that does not repeat. */
    deleteScopes: readonly SeriesScope[];
    /** Absent for a read-only event. */
    onDelete?: (scope: SeriesScope) => void;
}

export function EventActions({ draft, deleteScopes, onDelete }: EventActionsProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const viewer = useViewer();
    const { canShare, shareOrCopyText } = useShareText();
    const { requestScope, scopeSheet } = useScopePrompt(t('events.scopes.deleteTitle'));

    function duplicateEvent() {
        const fields = convertDraftToFields({ ...draft, timeZone: viewer.timeZone });
        const times = !fields.allDay && pick(fields, 'startTime', 'endTime');
        navigation.navigate('NewEvent', {
            ...pick(fields, 'title', 'categoryId', 'location', 'notes', 'alerts', 'startDay', 'endDay'),
            ...times
        });
    }

    function shareEvent() {
        const timing = formatEventTiming(draft, viewer).join(', ');
        shareOrCopyText(compact([draft.title, timing, draft.location, draft.notes]).join('\n'));
    }

    async function deleteEvent() {
        const scope = await requestScope(deleteScopes);
        if (scope) {
            onDelete?.(scope);
        }
    }

    return (
        <RowCard>
            <ListRow
                icon="copy"
                title={t('events.duplicate')}
                hasChevron={false}
                onPress={duplicateEvent}
            />
            <ListRow
                icon="share"
                title={t(canShare ? 'events.shareAsText' : 'events.copyAsText')}
                hasChevron={false}
                onPress={shareEvent}
            />
            {onDelete && (
                <ListRow
                    icon="trash-2"
                    tone="danger"
                    title={t('events.delete')}
                    hasChevron={false}
                    onPress={() => void deleteEvent()}
                />
            )}
            {scopeSheet}
        </RowCard>
    );
}
