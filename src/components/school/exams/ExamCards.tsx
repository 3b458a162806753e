import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { formatCountdown } from '@/domain/dates/formatCountdown';
import { countPackedItems, getCountdownDay } from '@/domain/school/exams';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { useCategoryColor } from '@/hooks/settings/useCategories';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';
import type { ExamWithPapers } from '@/schemas/school/exam';

import { ExamSummary } from './ExamSummary';

interface ExamCardProps {
    exam: ExamWithPapers;
    isSelected: boolean;
    onPress: () => void;
}

/** The next exam in full, with the progress of its checklist. */
export function NextExamCard({ exam, onPress }: ExamCardProps) {
    const { t } = useTranslation();
    const color = useCategoryColor(SCHOOL_CATEGORY_ID);
    const { packedCount, itemCount } = countPackedItems(exam);
    return (
        <Touchable onPress={onPress}>
            <RowCard>
                <ExamSummary
                    exam={exam}
                    caption={t('school.exams.next')}
                />
                {itemCount > 0 && (
                    <Row style={styles.checklist}>
                        <View style={styles.line}>
                            <Text variant="secondary">{t('school.exams.items')}</Text>
                            <Text
                                variant="secondary"
                                tone="textMuted"
                            >
                                {t('school.exams.packed', { packedCount, itemCount })}
                            </Text>
                        </View>
                        <ProgressBar
                            label={t('school.exams.items')}
                            progress={packedCount / itemCount}
                            color={color}
                        />
                    </Row>
                )}
            </RowCard>
        </Touchable>
    );
}

export function ExamCard({ exam, isSelected, onPress }: ExamCardProps) {
    const { colors } = useTheme();
    const today = useToday();
    const countdownDay = getCountdownDay(exam, today);
    const isPast = countdownDay < today;
    return (
        <RowCard>
            <Row
                onPress={onPress}
                style={[styles.card, isSelected && { backgroundColor: colors.accentSoft }]}
            >
                <View style={styles.texts}>
                    <Text
                        numberOfLines={2}
                        weight="medium"
                    >
                        {exam.title}
                    </Text>
                    <Text
                        numberOfLines={2}
                        variant="secondary"
                        tone="textMuted"
                    >
                        {joinDetails(formatShortDay(countdownDay, today), exam.venue)}
                    </Text>
                </View>
                <Text
                    isCompact
                    variant={isPast ? 'secondary' : 'heading'}
                    tone={isPast ? 'textMuted' : 'text'}
                >
                    {formatCountdown(countdownDay, today)}
                </Text>
            </Row>
        </RowCard>
    );
}

const styles = StyleSheet.create({
    checklist: { flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingVertical: spacing.card },
    line: { flexDirection: 'row', justifyContent: 'space-between' },
    card: { paddingVertical: spacing.card },
    texts: { flex: 1 }
});
