import { ScrollView, StyleSheet } from 'react-native';

import { useEntriesOfDay } from '@/hooks/log/useLogEntries';
import type { Day } from '@/schemas/fields';
import type { LogEntryOf } from '@/schemas/log/logEntry';

import { PhotoThumbnail } from './PhotoThumbnail';

export function PhotoStrip({ photos }: { photos: LogEntryOf<'photo'>[] }) {
    if (photos.length === 0) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {photos.map((photo) => (
                <PhotoThumbnail
                    key={photo.id}
                    photo={photo}
                    style={styles.photo}
                />
            ))}
        </ScrollView>
    );
}

export function DayPhotoStrip({ day }: { day: Day }) {
    const entries = useEntriesOfDay(day) ?? [];
    return <PhotoStrip photos={entries.filter((entry) => entry.type === 'photo')} />;
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0 },
    content: { gap: 6 },
    photo: { width: 88 }
});
