import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogEntrySheet } from '@/components/log/form/LogEntrySheet';
import { ZoomablePhoto } from '@/components/log/photos/ZoomablePhoto';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { PagerWindow } from '@/components/ui/pager/PagerWindow';
import { spacing } from '@/constants/layout';
import { listPhotosAround } from '@/database/log/logEntryRepository';
import { logEntryTable } from '@/database/log/logEntryTable';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { useDatabaseQuery } from '@/hooks/records/useDatabaseQuery';
import { useToday } from '@/hooks/useClock';
import type { LogEntry } from '@/schemas/log/logEntry';

/** The number of photos loaded on each side of the one that opened. */
const WINDOW_RADIUS = 25;

export function PhotoScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const today = useToday();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const [anchorId, setAnchorId] = useState(route.params.id);
    const [visibleId, setVisibleId] = useState(route.params.id);
    const [editedPhoto, setEditedPhoto] = useState<LogEntry | null>(null);
    const [hasOpenedEditor, setHasOpenedEditor] = useState(false);
    const photos = useDatabaseQuery({
        queryKey: ['photosAround', anchorId],
        tables: [logEntryTable],
        query: (orm) => listPhotosAround(orm, anchorId, WINDOW_RADIUS),
        keepsPreviousResult: true
    });
    const photo = photos?.find(({ id }) => id === visibleId);
    const isDeletedByUser = hasOpenedEditor && !photo;

    useEffect(() => {
        if (isDeletedByUser) {
            navigation.goBack();
        }
    }, [isDeletedByUser, navigation]);

    if (!photos || isDeletedByUser) {
        return null;
    }
    if (!photo) {
        return <NotFoundScreen />;
    }
    const visibleIndex = photos.indexOf(photo);
    const lastIndex = photos.length - 1;

    function showPhoto(index: number) {
        const id = photos?.[index]?.id ?? visibleId;
        setVisibleId(id);
        if (index === 0 || index === lastIndex) {
            setAnchorId(id);
        }
    }

    function editPhoto(entry: LogEntry) {
        // As the anchor, the photo stays in the window when its date changes.
        setAnchorId(entry.id);
        setEditedPhoto(entry);
        setHasOpenedEditor(true);
    }

    const footer = (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.small }]}>
            <IconButton
                icon="chevron-left"
                label={t('log.photos.previous')}
                isDisabled={visibleIndex === 0}
                onPress={() => showPhoto(visibleIndex - 1)}
            />
            <Text
                numberOfLines={4}
                style={styles.caption}
            >
                {photo.note}
            </Text>
            <IconButton
                icon="chevron-right"
                label={t('log.photos.next')}
                isDisabled={visibleIndex === lastIndex}
                onPress={() => showPhoto(visibleIndex + 1)}
            />
        </View>
    );

    return (
        <StackScreen
            title={formatLongDay(photo.day, today)}
            leaveControl="close"
            actions={
                <IconButton
                    icon="edit-2"
                    label={t('log.photos.edit')}
                    onPress={() => editPhoto(photo)}
                />
            }
            footer={footer}
        >
            <PagerWindow
                key={photos[0]?.id}
                slotIndex={visibleIndex}
                onSlotChange={showPhoto}
            >
                {photos.map(
                    (pagePhoto, index) =>
                        Math.abs(index - visibleIndex) <= 1 && (
                            <ZoomablePhoto
                                key={pagePhoto.id}
                                photo={pagePhoto}
                            />
                        )
                )}
            </PagerWindow>
            {editedPhoto && (
                <LogEntrySheet
                    request={editedPhoto}
                    onClose={() => setEditedPhoto(null)}
                />
            )}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, padding: 12 },
    caption: { flex: 1, textAlign: 'center' }
});
