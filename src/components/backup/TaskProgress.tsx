import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

export function TaskProgress({ label, progress, onCancel }: { label: string; progress: number; onCancel: () => void }) {
    const { t } = useTranslation();
    return (
        <>
            <Card style={styles.card}>
                <Text>{label}</Text>
                <ProgressBar
                    label={label}
                    progress={progress}
                />
                <Text
                    variant="secondary"
                    tone="textMuted"
                >
                    {`${Math.round(progress * 100)}% · ${t('backup.keepOpen')}`}
                </Text>
            </Card>
            <Button
                variant="secondary"
                label={t('common.cancel')}
                onPress={onCancel}
            />
        </>
    );
}

const styles = StyleSheet.create({ card: { gap: spacing.gap } });
