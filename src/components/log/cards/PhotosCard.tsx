import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/layout';
import { useLogColor } from '@/hooks/log/useLogColor';
import { useRecentEntries } from '@/hooks/log/useLogEntries';
import type { Day } from '@/schemas/fields';

import { logTypeIcons } from '../logTypeIcons';
import { PhotoStrip } from '../photos/PhotoStrip';

const PREVIEW_COUNT = 8;

export function PhotosCard({ day, onPress }: { day: Day; onPress: () => void }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const color = useLogColor('photo');
    const photos = useRecentEntries('photo', day) ?? [];

    return (
        <RowCard>
            <ListRow
                icon={logTypeIcons.photo}
                iconColor={color}
                title={t('log.types.photo')}
                subtitle={t('log.prompts.photo')}
                hasChevron={false}
                onPress={onPress}
            >
                <Icon
                    name="plus"
                    tone="accentText"
                />
            </ListRow>
            {photos.length > 0 && (
                <View style={styles.photos}>
                    <PhotoStrip photos={photos.slice(-PREVIEW_COUNT).reverse()} />
                    <TextButton
                        variant="secondary"
                        label={t('log.photos.showAll')}
                        onPress={() => navigation.navigate('Photos')}
                    />
                </View>
            )}
        </RowCard>
    );
}

const styles = StyleSheet.create({
    photos: { paddingTop: spacing.tight, paddingHorizontal: spacing.card }
});
