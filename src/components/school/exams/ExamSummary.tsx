import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import { formatDuration, formatLongDay, formatRelativeDay } from '@/domain/dates/dateLabels';
import { formatCountdown } from '@/domain/dates/formatCountdown';
import { getCountdownDay, getPaperStart, listExamDays } from '@/domain/school/exams';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { useCategoryColor } from '@/hooks/settings/useCategories';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { useTheme } from '@/hooks/ui/useTheme';
import { useToday } from '@/hooks/useClock';
import { getTint } from '@/lib/colors';
import { joinDetails } from '@/lib/joinDetails';
import type { ExamWithPapers } from '@/schemas/school/exam';

/** The tinted countdown banner, venue, ticket and papers of an exam, as the content of a `RowCard`. */
export function ExamSummary({ exam, caption }: { exam: ExamWithPapers; caption?: string }) {
    const { t } = useTranslation();
    const today = useToday();
    const formatClockTime = useTimeFormatter();
    const schoolColor = useCategoryColor(SCHOOL_CATEGORY_ID);
    const countdownDay = getCountdownDay(exam, today);
    const tint = getTint(useTheme(), countdownDay < today ? palette.slate : schoolColor);
    const spansDays = listExamDays(exam).length > 1;

    return (
        <>
            <View style={[styles.banner, { backgroundColor: tint.background }]}>
                <Text
                    variant="secondary"
                    weight="medium"
                    color={tint.foreground}
                >
                    {joinDetails(caption, formatLongDay(countdownDay, today))}
                </Text>
                <Text
                    isCompact
                    variant="display"
                    color={tint.foreground}
                    style={styles.countdown}
                >
                    {formatCountdown(countdownDay, today)}
                </Text>
                <Text variant="heading">{exam.title}</Text>
            </View>
            {exam.venue || exam.ticketNo ? (
                <Row style={styles.facts}>
                    {exam.venue ? (
                        <Fact
                            icon="map-pin"
                            text={exam.venue}
                        />
                    ) : null}
                    {exam.ticketNo ? (
                        <Fact
                            icon="hash"
                            text={t('school.exams.ticket', { ticketNo: exam.ticketNo })}
                        />
                    ) : null}
                </Row>
            ) : null}
            {exam.papers.map((paper) => (
                <Row key={paper.id}>
                    <Text
                        variant="secondary"
                        weight="medium"
                        style={styles.time}
                    >
                        {formatClockTime(getPaperStart(paper).time)}
                    </Text>
                    <View style={styles.subject}>
                        <Text>{paper.subject}</Text>
                        {spansDays && (
                            <Text
                                variant="secondary"
                                tone="textMuted"
                            >
                                {formatRelativeDay(getPaperStart(paper).day, today)}
                            </Text>
                        )}
                    </View>
                    <Text
                        variant="secondary"
                        tone="textMuted"
                    >
                        {formatDuration(paper.durationMin)}
                    </Text>
                </Row>
            ))}
        </>
    );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
    return (
        <View style={styles.fact}>
            <Icon
                name={icon}
                size={15}
            />
            <Text style={styles.factText}>{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { padding: spacing.gutter },
    countdown: { fontSize: 44, lineHeight: 56 },
    facts: { flexWrap: 'wrap', alignContent: 'center', paddingVertical: spacing.small },
    fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    factText: { flexShrink: 1 },
    time: { minWidth: 38 },
    subject: { flex: 1, paddingVertical: spacing.small }
});
