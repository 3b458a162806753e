import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { setAttendance } from '@/database/school/attendanceRepository';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { summarizeAttendance } from '@/domain/school/attendanceRate';
import { findNearestMeetingDay, listPeriodsOnDay } from '@/domain/school/terms';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useToday } from '@/hooks/useClock';
import type { Day } from '@/schemas/fields';
import { type Attendance, type AttendanceStatus, attendanceStatuses } from '@/schemas/school/attendance';
import type { Period } from '@/schemas/school/period';
import type { Timetable } from '@/schemas/school/timetable';

import { AttendanceHistorySheet } from './AttendanceHistorySheet';
import { AttendanceRate } from './AttendanceRate';

interface AttendanceSectionProps {
    timetable: Timetable;
    period: Period;
    coursePeriods: Period[];
    /** The records of the whole course, the latest first. */
    records: Attendance[];
    /** Defaults to the period's most recent meeting. */
    initialDay?: Day;
}

export function AttendanceSection({ timetable, period, coursePeriods, records, initialDay }: AttendanceSectionProps) {
    const { t } = useTranslation();
    const today = useToday();
    const runWrite = useDatabaseWrite();
    const [chosenMeeting, setChosenMeeting] = useState<Pick<Attendance, 'periodId' | 'date'> | null>(null);
    const [isHistoryOpen, setIsHistoryOpen] = useState(false);
    const periodId = chosenMeeting?.periodId ?? period.id;
    const date = chosenMeeting?.date ?? initialDay ?? findNearestMeetingDay(timetable, period, today) ?? today;
    const status = records.find((record) => record.periodId === periodId && record.date === date)?.status ?? null;
    const title = t('school.attendance.on', { day: formatShortDay(date, today) });

    /** A date on which only another period of the course meets marks that period. */
    function chooseDate(newDate: Day) {
        const [meetingPeriod = period] = listPeriodsOnDay(timetable, [period, ...coursePeriods], newDate);
        setChosenMeeting({ periodId: meetingPeriod.id, date: newDate });
    }

    /** Pressing the selected status clears it. */
    function toggleStatus(pressedStatus: AttendanceStatus) {
        const newStatus = pressedStatus === status ? null : pressedStatus;
        void runWrite((transaction) => setAttendance(transaction, periodId, date, newStatus), {
            undoText: newStatus ? undefined : t('school.attendance.cleared')
        });
    }

    return (
        <>
            <SectionTitle title={title}>
                <DateField
                    label={t('school.attendance.changeDate')}
                    value={date}
                    onChange={chooseDate}
                >
                    <Text
                        variant="secondary"
                        weight="medium"
                        tone="accentText"
                    >
                        {t('school.attendance.changeDate')}
                    </Text>
                </DateField>
            </SectionTitle>
            {listPeriodsOnDay(timetable, coursePeriods, date).length === 0 && (
                <Notice text={t('school.attendance.noMeeting')} />
            )}
            <SegmentedControl
                label={title}
                options={attendanceStatuses.map((value) => ({
                    value,
                    label: t(`school.attendance.statuses.${value}`)
                }))}
                value={status}
                onChange={toggleStatus}
            />
            <AttendanceRate
                summary={summarizeAttendance(records)}
                onOpenHistory={records.length > 0 ? () => setIsHistoryOpen(true) : undefined}
            />
            {isHistoryOpen && (
                <AttendanceHistorySheet
                    records={records}
                    periods={coursePeriods}
                    onSelect={setChosenMeeting}
                    onClose={() => setIsHistoryOpen(false)}
                />
            )}
        </>
    );
}
