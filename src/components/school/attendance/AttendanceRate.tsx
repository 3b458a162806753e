import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/constants/layout';
import { type AttendanceSummary, formatAttendanceRate } from '@/domain/school/attendanceRate';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { joinDetails } from '@/lib/joinDetails';

const MIN_COUNTS_WIDTH = 100;

export function AttendanceRate({ summary, onOpenHistory }: { summary: AttendanceSummary; onOpenHistory?: () => void }) {
    const { t } = useTranslation();
    const { fontScale } = useFontScale();
    const { rate, attendedCount, countedCount, excusedCount } = summary;
    const counts = joinDetails(
        countedCount > 0 && t('school.attendance.attended', { attendedCount, countedCount }),
        excusedCount > 0 && t('school.attendance.excused', { count: excusedCount })
    );

    return (
        <View style={styles.rate}>
            <View style={styles.line}>
                <Text variant="title">{formatAttendanceRate(rate)}</Text>
                <Text
                    variant="secondary"
                    tone="textMuted"
                    style={[styles.counts, { minWidth: MIN_COUNTS_WIDTH * fontScale }]}
                >
                    {counts || t('school.attendance.none')}
                </Text>
                {onOpenHistory && (
                    <TextButton
                        variant="secondary"
                        label={t('school.attendance.openHistory')}
                        onPress={onOpenHistory}
                    />
                )}
            </View>
            <ProgressBar
                label={t('school.attendance.rateLabel')}
                progress={rate ?? 0}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    rate: { paddingHorizontal: spacing.tight },
    line: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        columnGap: spacing.gap
    },
    counts: { flex: 1 }
});
