import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotosSheet } from '@/components/log/photos/AddPhotosSheet';
import { PhotoThumbnail } from '@/components/log/photos/PhotoThumbnail';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListColumn } from '@/components/ui/ListColumn';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { listEntryHistory } from '@/database/log/logEntryRepository';
import { logEntryTable } from '@/database/log/logEntryTable';
import { formatMonth } from '@/domain/dates/dateLabels';
import { getMonth } from '@/domain/dates/months';
import { useLogColor } from '@/hooks/log/useLogColor';
import { usePagedQuery } from '@/hooks/records/usePagedQuery';
import { useLayout } from '@/hooks/ui/useLayout';
import { useToday } from '@/hooks/useClock';
import type { LogEntryOf } from '@/schemas/log/logEntry';

const PAGE_SIZE = 90;
const PHOTO_GAP = 6;

/** Splits each month into rows of `columnCount` photos. Only the first row of a month names it. */
function buildPhotoRows(photos: LogEntryOf<'photo'>[], columnCount: number) {
    return Object.entries(groupBy(photos, ({ day }) => getMonth(day))).flatMap(([month, monthPhotos]) =>
        chunk(monthPhotos, columnCount).map((rowPhotos, index) => ({
            key: `${month}/${index}`,
            title: index === 0 ? formatMonth(month) : null,
            photos: rowPhotos
        }))
    );
}

export function PhotosScreen() {
    const { t } = useTranslation();
    const today = useToday();
    const color = useLogColor('photo');
    const columnCount = useLayout().isWide ? 4 : 3;
    const [isAdding, setIsAdding] = useState(false);
    const { items: photos, loadMore } = usePagedQuery({
        queryKey: ['logHistory', 'photo'],
        tables: [logEntryTable],
        pageSize: PAGE_SIZE,
        query: (orm, limit) => listEntryHistory(orm, 'photo', limit)
    });
    const addAction = { label: t('log.photos.add'), onPress: () => setIsAdding(true) };
    const isEmpty = photos?.length === 0;

    return (
        <StackScreen
            title={t('log.types.photo')}
            addButton={photos?.length ? addAction : undefined}
        >
            {isEmpty ? (
                <EmptyState
                    icon="image"
                    iconColor={color}
                    title={t('log.photos.empty.title')}
                    message={t('log.photos.empty.message')}
                    action={{ ...addAction, icon: 'plus' }}
                />
            ) : (
                <ScreenList
                    data={buildPhotoRows(photos ?? [], columnCount)}
                    keyExtractor={(row) => row.key}
                    renderItem={({ item: row }) => (
                        <ListColumn style={styles.row}>
                            {row.title && <SectionTitle title={row.title} />}
                            <View style={styles.photos}>
                                {row.photos.map((photo) => (
                                    <PhotoThumbnail
                                        key={photo.id}
                                        photo={photo}
                                        style={styles.cell}
                                    />
                                ))}
                                {range(row.photos.length, columnCount).map((index) => (
                                    <View
                                        key={index}
                                        style={styles.cell}
                                    />
                                ))}
                            </View>
                        </ListColumn>
                    )}
                    onEndReached={loadMore}
                />
            )}
            {isAdding && (
                <AddPhotosSheet
                    day={today}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    row: { paddingBottom: PHOTO_GAP },
    photos: { flexDirection: 'row', gap: PHOTO_GAP },
    cell: { flex: 1 }
});
