import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { describePeriod } from '@/domain/school/periodLabels';
import { useSetting } from '@/hooks/settings/useSetting';
import type { Period } from '@/schemas/school/period';

/** The subject with its time, room, teacher and credits. `onEdit` is absent for a read-only timetable. */
export function PeriodHeader({ period, onEdit }: { period: Period; onEdit?: () => void }) {
    const { t } = useTranslation();
    const clockFormat = useSetting('clockFormat');
    return (
        <View style={styles.header}>
            <IconSquare
                icon="book-open"
                color={period.color}
                size={40}
            />
            <View style={styles.texts}>
                <Text
                    role="heading"
                    variant="heading"
                >
                    {period.subject}
                </Text>
                <Text
                    variant="secondary"
                    tone="textMuted"
                >
                    {describePeriod(period, clockFormat)}
                </Text>
            </View>
            {onEdit && (
                <IconButton
                    icon="edit-2"
                    label={t('school.period.edit')}
                    onPress={onEdit}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 }
});
