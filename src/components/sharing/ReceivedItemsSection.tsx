import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { listReceivedEvents, receivedEventTables } from '@/database/sharing/receivedShareRepository';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useReceivedTimetables } from '@/hooks/sharing/useReceivedTimetables';

import { ShareListCard, type ShareListEntry } from './ShareListCard';

export function ReceivedItemsSection() {
    const { t } = useTranslation();
    const linkTo = useLinkTo();
    const timetables = useReceivedTimetables() ?? [];
    const events =
        useDatabaseQuery({ queryKey: ['receivedEvents'], tables: receivedEventTables, query: listReceivedEvents }) ??
        [];
    const entries = [
        ...timetables.map(({ timetable, ownerName }): ShareListEntry => ({
            id: timetable.id,
            itemType: 'timetable',
            title: timetable.name,
            subtitle: t('sharing.sharedBy', { name: ownerName }),
            onPress: () => linkTo(`/school?timetableId=${timetable.id}`)
        })),
        ...events.map(({ event, ownerName }): ShareListEntry => ({
            id: event.id,
            itemType: 'event',
            title: event.title,
            subtitle: t('sharing.sharedBy', { name: ownerName }),
            onPress: () => linkTo(`/shared-events/${event.id}`)
        }))
    ];
    if (entries.length === 0) {
        return null;
    }
    return (
        <>
            <SectionTitle title={t('sharing.sharedWithMe')} />
            <ShareListCard entries={entries} />
        </>
    );
}
