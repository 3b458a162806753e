import type { StaticScreenProps } from '@react-navigation/native';

import type { SchoolParams } from '@/components/school/SchoolFrame';
import { ExamsSegment } from '@/components/school/exams/ExamsSegment';
import { TimetableSegment } from '@/components/school/timetable/TimetableSegment';

export function SchoolScreen({ route: { params } }: StaticScreenProps<SchoolParams | undefined>) {
    return params?.segment === 'exams' ? <ExamsSegment /> : <TimetableSegment timetableId={params?.timetableId} />;
}
