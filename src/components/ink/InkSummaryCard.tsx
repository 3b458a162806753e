import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { useMediaUri } from '@/hooks/sync/useMediaUri';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/schemas/ink/inkDocument';

interface InkSummaryCardProps {
    thumbKey: string | null;
    /** Replaces a thumbnail that has not arrived. */
    icon: IconName;
    title: string;
    message: string;
    children?: ReactNode;
}

/** Describes handwriting that is not on the canvas, beside its thumbnail. */
export function InkSummaryCard({ thumbKey, icon, title, message, children }: InkSummaryCardProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const uri = useMediaUri(thumbKey);
    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <View style={styles.thumbnail}>
                    {uri ? (
                        <Image
                            source={uri}
                            alt={t('ink.thumbnail')}
                            style={styles.image}
                        />
                    ) : (
                        <Icon
                            name={icon}
                            size={24}
                        />
                    )}
                </View>
                <View style={styles.texts}>
                    <Text
                        role="heading"
                        weight="medium"
                    >
                        {title}
                    </Text>
                    <Text
                        variant="secondary"
                        tone="textMuted"
                    >
                        {message}
                    </Text>
                </View>
            </View>
            {children}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { gap: spacing.card },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
    thumbnail: {
        width: 96,
        aspectRatio: PAGE_WIDTH / PAGE_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: radii.iconSquare,
        borderColor: colors.border,
        backgroundColor: colors.surfaceMuted
    },
    image: { width: '100%', height: '100%' },
    texts: { flex: 1, gap: 2 }
}));
