import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { useToday } from '@/hooks/useClock';
import type { LogEntryOf } from '@/schemas/log/logEntry';

import { PhotoImage } from './PhotoImage';

/** A square that opens the photo in the viewer. `style` sets its width. */
export function PhotoThumbnail({ photo, style }: { photo: LogEntryOf<'photo'>; style: StyleProp<ViewStyle> }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    return (
        <Touchable
            aria-label={`${photo.note || t('log.photos.photo')}, ${formatShortDay(photo.day, today)}`}
            onPress={() => navigation.navigate('Photo', { id: photo.id })}
            style={[styles.thumbnail, style]}
        >
            <PhotoImage photoKey={photo.photoKey} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    thumbnail: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.segment }
});
