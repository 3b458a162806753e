import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowCard } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { ChipFace } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { formatLongDay } from '@/domain/dates/dateLabels';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';

/** A picture of the app's main controls in the current theme. */
export function ThemePreview() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    const today = useToday();

    return (
        <Card
            accessible
            role="img"
            aria-label={t('premium.theme.preview')}
            style={styles.preview}
        >
            <View style={styles.banner}>
                <Text
                    variant="heading"
                    tone="onFill"
                >
                    {t('common.appName')}
                </Text>
                <Text
                    variant="secondary"
                    tone="onFill"
                >
                    {formatLongDay(today, today)}
                </Text>
            </View>
            <View style={styles.content}>
                <View style={styles.line}>
                    <ChipFace
                        isHighlighted
                        label={t('common.all')}
                    />
                    <ChipFace
                        label={t('settings.defaultCategories.work')}
                        color={palette.blue}
                    />
                    <ChipFace
                        label={t('settings.defaultCategories.personal')}
                        color={palette.amber}
                    />
                </View>
                <RowCard>
                    <Row>
                        <CheckCircle
                            isChecked
                            color={colors.accent}
                        />
                        <Text>{t('premium.theme.sampleTask')}</Text>
                    </Row>
                    <ListRow
                        icon="plus"
                        tone="accentText"
                        title={t('tasks.add')}
                    />
                </RowCard>
                <View style={styles.line}>
                    <View style={styles.progress}>
                        <ProgressBar
                            label={t('premium.theme.preview')}
                            progress={0.65}
                        />
                    </View>
                    <View style={styles.addButton}>
                        <Icon
                            name="plus"
                            size={24}
                            tone="onAccent"
                        />
                    </View>
                </View>
            </View>
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    preview: { padding: 0, backgroundColor: colors.background },
    banner: { padding: spacing.gutter, backgroundColor: colors.drawerHeaderBackground },
    content: { gap: spacing.gap, padding: spacing.card },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
    progress: { flex: 1, paddingRight: spacing.small },
    addButton: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: colors.accent
    }
}));
