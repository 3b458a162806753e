import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TimetableEditor } from '@/components/school/timetableEditor/TimetableEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { saveTimetable } from '@/database/school/timetableRepository';
import { useTimetableContent } from '@/hooks/school/useTimetableContent';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';

export function EditTimetableScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const content = useFirstLoadedValue(useTimetableContent(route.params.id));
    if (!content) {
        return content === null ? <NotFoundScreen /> : null;
    }
    return (
        <TimetableEditor
            title={t('school.timetable.edit')}
            timetable={content.timetable}
            periods={content.periods}
            writeTimetable={saveTimetable}
        />
    );
}
