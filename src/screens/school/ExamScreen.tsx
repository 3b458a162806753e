import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EditExamButton, ExamDetails } from '@/components/school/exams/ExamDetails';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useExam } from '@/hooks/school/useExams';
import { useLeaveWhenRemoved } from '@/hooks/ui/useLeaveWhenRemoved';

export function ExamScreen({ route }: StaticScreenProps<{ id: string }>) {
    const { t } = useTranslation();
    const exam = useExam(route.params.id);
    const isMissing = useLeaveWhenRemoved(exam);
    if (!exam) {
        return isMissing ? <NotFoundScreen /> : null;
    }
    return (
        <StackScreen
            title={t('school.exams.tag')}
            actions={<EditExamButton id={exam.id} />}
        >
            <ExamDetails exam={exam} />
        </StackScreen>
    );
}
