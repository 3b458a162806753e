import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TimetableEditor } from '@/components/school/timetableEditor/TimetableEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { copyTimetable } from '@/database/school/timetableRepository';
import { buildNextTerm } from '@/domain/school/timetables';
import { useNewRecordId } from '@/hooks/records/useNewRecordId';
import { useTimetableContent } from '@/hooks/school/useTimetableContent';

export function CopyTimetableScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const newId = useNewRecordId();
    const source = useTimetableContent(route.params.id);
    if (!source) {
        return source === null ? <NotFoundScreen /> : null;
    }
    return (
        <TimetableEditor
            title={t('school.timetable.copy')}
            hint={t('school.timetable.copyHint')}
            timetable={buildNextTerm(newId, source.timetable)}
            writeTimetable={(transaction, timetable) => copyTimetable(transaction, source.timetable, timetable)}
        />
    );
}
