import type { StaticScreenProps } from '@react-navigation/native';

import { ExamEditor } from '@/components/school/exams/ExamEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useExam } from '@/hooks/school/useExams';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';

export function EditExamScreen({ route }: StaticScreenProps<{ id: string }>) {
    const exam = useFirstLoadedValue(useExam(route.params.id));
    if (!exam) {
        return exam === null ? <NotFoundScreen /> : null;
    }
    return <ExamEditor exam={exam} />;
}
