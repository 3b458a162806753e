import { CopyTimetableScreen } from '@/screens/school/CopyTimetableScreen';
import { EditExamScreen } from '@/screens/school/EditExamScreen';
import { EditPeriodScreen } from '@/screens/school/EditPeriodScreen';
import { EditTimetableScreen } from '@/screens/school/EditTimetableScreen';
import { ExamScreen } from '@/screens/school/ExamScreen';
import { NewExamScreen } from '@/screens/school/NewExamScreen';
import { NewPeriodScreen } from '@/screens/school/NewPeriodScreen';
import { NewTimetableScreen } from '@/screens/school/NewTimetableScreen';
import { PeriodScreen } from '@/screens/school/PeriodScreen';

import { editorOptions } from './screenOptions';

export const schoolScreens = {
    NewTimetable: { screen: NewTimetableScreen, linking: 'timetables/new', options: editorOptions },
    EditTimetable: { screen: EditTimetableScreen, linking: 'timetables/:id/edit', options: editorOptions },
    CopyTimetable: { screen: CopyTimetableScreen, linking: 'timetables/:id/copy', options: editorOptions },
    Period: { screen: PeriodScreen, linking: 'periods/:id' },
    NewPeriod: { screen: NewPeriodScreen, linking: 'timetables/:timetableId/periods/new', options: editorOptions },
    EditPeriod: { screen: EditPeriodScreen, linking: 'periods/:id/edit', options: editorOptions },
    Exam: { screen: ExamScreen, linking: 'exams/:id' },
    NewExam: { screen: NewExamScreen, linking: 'exams/new', options: editorOptions },
    EditExam: { screen: EditExamScreen, linking: 'exams/:id/edit', options: editorOptions }
};
