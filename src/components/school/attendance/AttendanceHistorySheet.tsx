import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMoreRow } from '@/components/ui/ShowMoreRow';
import { Tag } from '@/components/ui/Tag';
import { palette } from '@/constants/palette';
import { formatShortDay } from '@/domain/dates/dateLabels';
import { useTimeFormatter } from '@/hooks/settings/useTimeFormatter';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';
import type { Attendance, AttendanceStatus } from '@/schemas/school/attendance';
import type { Period } from '@/schemas/school/period';

const PAGE_SIZE = 20;

const statusColors: Record<AttendanceStatus, string> = {
    present: palette.green,
    late: palette.amber,
    absent: palette.red,
    excused: palette.slate
};

interface AttendanceHistorySheetProps {
    records: Attendance[];
    periods: Period[];
    onSelect: (record: Attendance) => void;
    onClose: () => void;
}

export function AttendanceHistorySheet({ records, periods, onSelect, onClose }: AttendanceHistorySheetProps) {
    const { t } = useTranslation();
    const today = useToday();
    const formatClockTime = useTimeFormatter();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const startTimes = new Map(periods.map(({ id, startTime }) => [id, formatClockTime(startTime)]));

    function selectRecord(record: Attendance) {
        onClose();
        onSelect(record);
    }

    return (
        <Sheet
            title={t('school.attendance.history')}
            onClose={onClose}
        >
            <RowCard>
                {records.slice(0, visibleCount).map((record) => (
                    <ListRow
                        key={record.id}
                        title={joinDetails(formatShortDay(record.date, today), startTimes.get(record.periodId))}
                        onPress={() => selectRecord(record)}
                    >
                        <Tag
                            label={t(`school.attendance.statuses.${record.status}`)}
                            color={statusColors[record.status]}
                        />
                    </ListRow>
                ))}
                {records.length > visibleCount && (
                    <ShowMoreRow onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
                )}
            </RowCard>
        </Sheet>
    );
}
