import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventSummary } from '@/components/events/EventSummary';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { UNCATEGORIZED_COLOR } from '@/constants/palette';
import { deleteRecords } from '@/database/records/recordWrites';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useRecord } from '@/hooks/records/useRecord';
import { useCategory } from '@/hooks/settings/useCategories';

export function EventScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const event = useRecord('event', params.id);
    const category = useCategory(event?.categoryId ?? null);
    const runWrite = useDatabaseWrite();
    if (!event) {
        return event === null ? <NotFoundScreen /> : null;
    }

    function deleteEvent() {
        navigation.goBack();
        void runWrite((transaction) => deleteRecords(transaction, 'event', [params.id]), {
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
                    details={event}
                    color={category?.color ?? UNCATEGORIZED_COLOR}
                    caption={category?.name}
                />
                <RowCard>
                    <ListRow
                        icon="trash-2"
                        tone="danger"
                        title={t('events.delete')}
                        hasChevron={false}
                        onPress={deleteEvent}
                    />
                </RowCard>
            </ScrollContent>
        </StackScreen>
    );
}
