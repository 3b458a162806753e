import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/layout';
import { getWeekday } from '@/domain/dates/days';
import type { GridCell } from '@/domain/school/periods';
import { describeTermStatus, getWeekLetter, listPeriodsOfWeek } from '@/domain/school/terms';
import { useCurrentTime, useToday } from '@/hooks/useClock';
import { type Period, type WeekLetter, weekLetters } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import { SlotColumn } from './SlotColumn';
import { WeekdayColumn } from './WeekdayColumn';
import { CELL_GAP } from './gridMetrics';

interface TimetableWeekProps {
    timetable: Timetable;
    periods: Period[];
    selectedPeriodId: string | null;
    onOpenPeriod: (period: Period) => void;
    /** Absent for a read-only timetable. */
    onAddPeriod?: (cell: GridCell) => void;
}

/** The weekday by period grid, with the term's status and the choice of week A or B above it. */
export function TimetableWeek({ timetable, periods, selectedPeriodId, onOpenPeriod, onAddPeriod }: TimetableWeekProps) {
    const { t } = useTranslation();
    const today = useToday();
    const time = useCurrentTime();
    const [chosenLetter, setChosenLetter] = useState<WeekLetter | null>(null);
    const termStatus = describeTermStatus(timetable, today);
    const currentLetter = termStatus ? null : getWeekLetter(timetable, today);
    const weekLetter = chosenLetter ?? currentLetter ?? 'A';
    const weekPeriods = timetable.hasAlternatingWeeks ? listPeriodsOfWeek(periods, weekLetter) : periods;
    const isCurrentWeek = timetable.hasAlternatingWeeks ? weekLetter === currentLetter : !termStatus;

    function formatWeek(letter: WeekLetter): string {
        const week = t(`school.period.weekPatterns.${letter}`);
        return letter === currentLetter ? t('school.timetable.currentWeek', { week }) : week;
    }

    return (
        <>
            {termStatus && (
                <Notice
                    icon="calendar"
                    text={termStatus}
                />
            )}
            {timetable.hasAlternatingWeeks && (
                <SegmentedControl
                    label={t('school.timetable.week')}
                    options={weekLetters.map((value) => ({ value, label: formatWeek(value) }))}
                    value={weekLetter}
                    onChange={setChosenLetter}
                />
            )}
            <View style={styles.grid}>
                <SlotColumn timetable={timetable} />
                <ScrollView
                    horizontal
                    bounces={false}
                    contentContainerStyle={styles.days}
                >
                    {timetable.days.map((weekday) => (
                        <WeekdayColumn
                            key={weekday}
                            timetable={timetable}
                            weekday={weekday}
                            periods={weekPeriods.filter((period) => period.weekday === weekday)}
                            currentTime={isCurrentWeek && weekday === getWeekday(today) ? time : null}
                            selectedPeriodId={selectedPeriodId}
                            onOpenPeriod={onOpenPeriod}
                            onAddPeriod={onAddPeriod && ((slot) => onAddPeriod({ weekday, slot, weekLetter }))}
                        />
                    ))}
                </ScrollView>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', marginLeft: -spacing.small },
    days: { flexGrow: 1, gap: CELL_GAP }
});
