import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventSummary } from '@/components/events/EventSummary';
import { ListRow } from '@/components/ui/ListRow';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { findReceivedEvent, receivedEventTables } from '@/database/sharing/receivedShareRepository';
import { describeRule } from '@/domain/events/recurrence/describeRule';
import { findFirstOriginalStart, findOccurrenceDetails } from '@/domain/events/recurrence/occurrences';
import { getRuleAnchor } from '@/domain/events/recurrence/repeatPattern';
import { getPersonColor } from '@/domain/sharing/getPersonColor';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';

export function SharedEventScreen({ route: { params } }: StaticScreenProps<{ id: string; start?: string }>) {
    const { t } = useTranslation();
    const receivedEvent = useDatabaseQuery({
        queryKey: ['receivedEvent', params.id],
        tables: receivedEventTables,
        query: (orm) => findReceivedEvent(orm, params.id)
    });
    if (!receivedEvent) {
        return receivedEvent === null ? <NotFoundScreen /> : null;
    }
    const { event, ownerId, ownerName: name } = receivedEvent;
    const color = getPersonColor(ownerId);
    const originalStart = params.start ?? findFirstOriginalStart(event);
    const details = originalStart && findOccurrenceDetails(event, originalStart);
    if (!details) {
        return <NotFoundScreen />;
    }
    return (
        <StackScreen title={t('events.title')}>
            <ScrollContent>
                <EventSummary
                    details={details}
                    color={color}
                    caption={t('sharing.sharedBy', { name })}
                >
                    {event.repeatRule && (
                        <ListRow
                            icon="repeat"
                            iconColor={color}
                            title={describeRule(event.repeatRule, getRuleAnchor(event))}
                        />
                    )}
                </EventSummary>
                <Notice
                    icon="lock"
                    text={t('sharing.readOnly', { name })}
                />
            </ScrollContent>
        </StackScreen>
    );
}
