import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/layout';
import { formatRelativeDay } from '@/domain/dates/dateLabels';
import { formatEntryValue } from '@/domain/log/logTypeRules';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';
import type { LogEntry } from '@/schemas/log/logEntry';

export function PreviousEntryLine({ entry, onOpenHistory }: { entry: LogEntry | null; onOpenHistory: () => void }) {
    const { t } = useTranslation();
    const today = useToday();
    const units = useDisplayUnits();
    const value = entry && joinDetails(formatEntryValue(entry, units), formatRelativeDay(entry.day, today));
    return (
        <View style={styles.line}>
            <Text
                variant="secondary"
                tone="textMuted"
                style={styles.text}
            >
                {value ? t('log.form.previous', { value }) : t('log.form.noPrevious')}
            </Text>
            <TextButton
                variant="secondary"
                label={t('log.form.history')}
                onPress={onOpenHistory}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.small,
        marginVertical: -12,
        paddingHorizontal: spacing.tight
    },
    text: { flex: 1 }
});
