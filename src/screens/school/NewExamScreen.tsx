import { ExamEditor } from '@/components/school/exams/ExamEditor';
import { useNewRecordId } from '@/hooks/records/useNewRecordId';
import { useToday } from '@/hooks/useClock';

export function NewExamScreen() {
    const exam = { id: useNewRecordId(), title: '', date: useToday(), venue: '', ticketNo: '', items: [], papers: [] };
    return (
        <ExamEditor
            isNew
            exam={exam}
        />
    );
}
