import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useMediaUri } from '@/hooks/sync/useMediaUri';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** Fills its parent with a stored photo, or with a placeholder until the file has synced to this device. */
export function PhotoImage({ photoKey, fit = 'cover' }: { photoKey: string; fit?: 'cover' | 'contain' }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const uri = useMediaUri(photoKey);

    if (uri === null) {
        return (
            <View
                accessible
                role="img"
                aria-label={t('log.photos.notDownloaded')}
                style={styles.placeholder}
            >
                <Icon name="download-cloud" />
                {fit === 'contain' && <Text tone="textMuted">{t('log.photos.notDownloaded')}</Text>}
            </View>
        );
    }
    return (
        <Image
            accessibilityLabel=""
            source={uri}
            recyclingKey={photoKey}
            contentFit={fit}
            cachePolicy="memory"
            style={styles.image}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    image: { flex: 1 },
    placeholder: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        backgroundColor: colors.surfaceMuted
    }
}));
