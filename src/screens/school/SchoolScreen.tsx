import type { StaticScreenProps } from '@react-navigation/native';

import type { SchoolParams } from '@/components/school/SchoolFrame';
import { ExamsSegment } from '@/components/school/exams/ExamsSegment';
import { TimetableSegment } from '@/components/school/timetable/TimetableSegment';
import { useSelectedTimetable } from '@/hooks/school/useSelectedTimetable';

export function SchoolScreen({ route: { params } }: StaticScreenProps<SchoolParams | undefined>) {
    // The selection lives here so that it survives a visit to the exams.
    const selection = useSelectedTimetable();
    return params?.segment === 'exams' ? <ExamsSegment /> : <TimetableSegment selection={selection} />;
}
