import { useTranslation } from 'react-i18next';

import { TimetableEditor } from '@/components/school/timetableEditor/TimetableEditor';
import { saveTimetable } from '@/database/school/timetableRepository';
import { buildNewTimetable } from '@/domain/school/timetables';
import { useNewRecordId } from '@/hooks/records/useNewRecordId';
import { useToday } from '@/hooks/useClock';

export function NewTimetableScreen() {
    const { t } = useTranslation();
    const timetable = buildNewTimetable(useNewRecordId(), useToday());
    return (
        <TimetableEditor
            title={t('school.timetable.new')}
            timetable={timetable}
            writeTimetable={saveTimetable}
        />
    );
}
