import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventActions } from '@/components/events/EventActions';
import { EventSummary } from '@/components/events/EventSummary';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useExternalEvent } from '@/hooks/externalCalendars/useExternalCalendars';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useCategory } from '@/hooks/settings/useCategories';
import { useLeaveWhenRemoved } from '@/hooks/ui/useLeaveWhenRemoved';
import { useRequestConfirmation } from '@/hooks/ui/useRequestConfirmation';
import { useAppServices } from '@/hooks/useAppServices';
import { useTimeZone } from '@/hooks/useClock';
import type { SeriesScope } from '@/schemas/events/event';
import { deleteExternalEvent } from '@/services/externalCalendars/externalEventWrites';
import {
    buildExternalDraft,
    type ExternalEventReference,
    isEventEditable
} from '@/services/externalCalendars/externalEvents';
import { formatCalendarName } from '@/services/externalCalendars/formatCalendarName';

export function ExternalEventScreen({ route: { params } }: StaticScreenProps<ExternalEventReference>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const timeZone = useTimeZone();
    const { connections } = useAppServices().externalCalendars;
    const runWrite = useDatabaseWrite();
    const requestConfirmation = useRequestConfirmation();
    const event = useExternalEvent(params);
    const category = useCategory(event?.categoryId ?? null);
    const isMissing = useLeaveWhenRemoved(event);
    if (!event) {
        return isMissing ? <NotFoundScreen /> : null;
    }
    const calendarName = formatCalendarName(event.calendar);
    const color = category?.color ?? event.calendar.color;
    const isEditable = isEventEditable(event);

    // A deletion in another calendar cannot be undone, so it is confirmed. For a series, choosing a scope does that.
    const deleteEvent = (scope: SeriesScope) => {
        const onConfirm = () => void runWrite((transaction) => deleteExternalEvent(transaction, event, scope));
        if (event.seriesId) {
            onConfirm();
        } else {
            requestConfirmation({
                title: t('externalCalendars.deleteTitle'),
                message: t('externalCalendars.deleteMessage', { calendar: calendarName }),
                confirmLabel: t('common.delete'),
                isDestructive: true,
                onConfirm
            });
        }
    };

    return (
        <StackScreen
            title={t('events.title')}
            actions={
                isEditable && (
                    <IconButton
                        icon="edit-2"
                        label={t('events.edit')}
                        onPress={() => navigation.navigate('EditExternalEvent', params)}
                    />
                )
            }
        >
            <ScrollContent>
                <EventSummary
                    details={event}
                    color={color}
                    caption={category?.name}
                >
                    {event.seriesId && (
                        <ListRow
                            icon="repeat"
                            iconColor={color}
                            title={t('events.repeat.repeats')}
                        />
                    )}
                    <ListRow
                        icon="calendar"
                        iconColor={color}
                        title={calendarName}
                    />
                </EventSummary>
                {event.isPending && (
                    <Notice
                        icon="upload-cloud"
                        text={t('externalCalendars.pendingEvent', { calendar: calendarName })}
                    />
                )}
                {!isEditable && !event.isPending && (
                    <Notice
                        icon="lock"
                        text={t('externalCalendars.readOnlyEvent')}
                    />
                )}
                <EventActions
                    draft={buildExternalDraft(event, timeZone)}
                    deleteScopes={
                        (event.seriesId && connections[event.calendar.source]?.capabilities.deleteScopes) || []
                    }
                    onDelete={isEditable ? deleteEvent : undefined}
                />
            </ScrollContent>
        </StackScreen>
    );
}
