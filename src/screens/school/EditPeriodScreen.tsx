import type { StaticScreenProps } from '@react-navigation/native';

import { PeriodEditor } from '@/components/school/period/PeriodEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { usePeriodContent } from '@/hooks/school/useTimetableContent';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';

export function EditPeriodScreen({ route }: StaticScreenProps<{ id: string }>) {
    const content = useFirstLoadedValue(usePeriodContent(route.params.id));
    if (!content) {
        return content === null ? <NotFoundScreen /> : null;
    }
    return (
        <PeriodEditor
            timetable={content.timetable}
            periods={content.periods}
            period={content.period}
        />
    );
}
