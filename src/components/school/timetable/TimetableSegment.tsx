import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/layout';
import type { TimetableContent } from '@/database/school/timetableRepository';
import { formatAttendanceRate, summarizeAttendance } from '@/domain/school/attendanceRate';
import { calculateTotalCredits } from '@/domain/school/courses';
import type { useSelectedTimetable } from '@/hooks/school/useSelectedTimetable';
import { useLayout } from '@/hooks/ui/useLayout';
import { i18n } from '@/lib/i18n';
import { joinDetails } from '@/lib/joinDetails';

import { SchoolFrame } from '../SchoolFrame';
import { NextAssignments } from '../assignments/NextAssignments';
import { PeriodPane } from '../period/PeriodPane';
import { PeriodSheet } from '../period/PeriodSheet';

import { TimetableMenu } from './TimetableMenu';
import { TimetablePicker } from './TimetablePicker';
import { TimetableWeek } from './TimetableWeek';

export function TimetableSegment({ selection }: { selection: ReturnType<typeof useSelectedTimetable> }) {
    const { timetables, content, selectTimetable } = selection;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { hasTwoPanes } = useLayout();
    const isFocused = useIsFocused();
    const [selectedPeriodId, setSelectedPeriodId] = useState<string | null>(null);

    if (!content) {
        return (
            <SchoolFrame segment="timetable">
                {content === null && (
                    <EmptyState
                        icon="book-open"
                        title={t('school.timetable.empty.title')}
                        message={t('school.timetable.empty.message')}
                        action={{
                            label: t('school.timetable.new'),
                            icon: 'plus',
                            onPress: () => navigation.navigate('NewTimetable')
                        }}
                    />
                )}
            </SchoolFrame>
        );
    }
    const { timetable, periods, assignments } = content;
    const period = periods.find(({ id }) => id === selectedPeriodId);
    const periodContent = period && { ...content, period };

    return (
        <SchoolFrame
            segment="timetable"
            actions={<TimetableMenu timetable={timetable} />}
            detail={<PeriodPane content={periodContent} />}
        >
            <ScrollContent bottomClearance={spacing.gutter}>
                <TimetablePicker
                    timetables={timetables}
                    selectedTimetable={timetable}
                    summary={summarizeTimetable(content)}
                    onSelect={selectTimetable}
                />
                {periods.length === 0 && <Notice text={t('school.timetable.hint')} />}
                <TimetableWeek
                    key={timetable.id}
                    timetable={timetable}
                    periods={periods}
                    selectedPeriodId={selectedPeriodId}
                    onOpenPeriod={({ id }) => setSelectedPeriodId(id)}
                    onAddPeriod={(cell) => navigation.navigate('NewPeriod', { ...cell, timetableId: timetable.id })}
                />
                <NextAssignments
                    assignments={assignments}
                    onOpen={({ periodId }) => setSelectedPeriodId(periodId)}
                />
            </ScrollContent>
            {periodContent && isFocused && !hasTwoPanes && (
                <PeriodSheet
                    content={periodContent}
                    onClose={() => setSelectedPeriodId(null)}
                />
            )}
        </SchoolFrame>
    );
}

/** "18 credits · 94% attended", without the parts that have no value yet. */
function summarizeTimetable({ periods, attendance }: TimetableContent): string {
    const credits = calculateTotalCredits(periods);
    const { rate } = summarizeAttendance(attendance);
    return joinDetails(
        credits > 0 && i18n.t('school.credits', { count: credits }),
        rate !== null && i18n.t('school.attendance.overall', { rate: formatAttendanceRate(rate) })
    );
}
