import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventSummary } from '@/components/events/EventSummary';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { findReceivedEvent, receivedEventTables } from '@/database/sharing/receivedShareRepository';
import { findFirstOriginalStart, findOccurrenceDetails } from '@/domain/events/recurrence/occurrences';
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
                    color={getPersonColor(ownerId)}
                    caption={t('sharing.sharedBy', { name })}
                />
                <Notice
                    icon="lock"
                    text={t('sharing.readOnly', { name })}
                />
            </ScrollContent>
        </StackScreen>
    );
}
