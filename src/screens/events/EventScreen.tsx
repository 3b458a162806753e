import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventActions } from '@/components/events/EventActions';
import { EventSummary } from '@/components/events/EventSummary';
import { ShareRow } from '@/components/sharing/ShareControls';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { deleteOccurrences } from '@/database/events/eventRepository';
import { describeAlerts } from '@/domain/events/alerts';
import { describeRule } from '@/domain/events/recurrence/describeRule';
import { isSeries } from '@/domain/events/recurrence/occurrences';
import { getRuleAnchor } from '@/domain/events/recurrence/repeatPattern';
import { type OccurrenceParams, useOccurrence } from '@/hooks/events/useOccurrence';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useCategory } from '@/hooks/settings/useCategories';
import { useSetting } from '@/hooks/settings/useSetting';
import { useLeaveWhenRemoved } from '@/hooks/ui/useLeaveWhenRemoved';
import { type SeriesScope, seriesScopes } from '@/schemas/events/event';

export function EventScreen({ route: { params } }: StaticScreenProps<OccurrenceParams>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const clockFormat = useSetting('clockFormat');
    const runWrite = useDatabaseWrite();
    const occurrence = useOccurrence(params);
    const category = useCategory(occurrence?.event.categoryId ?? null);
    const isMissing = useLeaveWhenRemoved(occurrence);
    if (!occurrence) {
        return isMissing ? <NotFoundScreen /> : null;
    }
    const { event, originalStart, draft } = occurrence;
    const color = category?.color ?? UNCATEGORIZED_COLOR;

    function deleteEvent(scope: SeriesScope) {
        navigation.goBack();
        void runWrite((transaction) => deleteOccurrences(transaction, event.id, originalStart, scope), {
            undoText: t('events.deleted')
        });
    }

    return (
        <StackScreen
            title={t('events.title')}
            actions={
                <IconButton
                    icon="edit-2"
                    label={t('events.edit')}
                    onPress={() => navigation.navigate('EditEvent', params)}
                />
            }
        >
            <ScrollContent>
                <EventSummary
                    details={draft}
                    color={color}
                    caption={category?.name}
                >
                    {event.repeatRule && (
                        <ListRow
                            icon="repeat"
                            iconColor={color}
                            title={describeRule(event.repeatRule, getRuleAnchor(event))}
                        />
                    )}
                    {event.alerts.length > 0 && (
                        <ListRow
                            icon="bell"
                            iconColor={color}
                            title={describeAlerts(draft, clockFormat)}
                        />
                    )}
                    <ShareRow
                        item={{ itemType: 'event', itemId: event.id }}
                        iconColor={color}
                    />
                </EventSummary>
                <EventActions
                    draft={draft}
                    deleteScopes={isSeries(event) ? seriesScopes : []}
                    onDelete={deleteEvent}
                />
            </ScrollContent>
        </StackScreen>
    );
}
