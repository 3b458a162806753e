import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { IconButton } from '@/components/ui/IconButton';
import { InlineAddRow } from '@/components/ui/InlineAddRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { updateExamItems } from '@/database/school/examRepository';
import { countPackedItems } from '@/domain/school/exams';
import { SCHOOL_CATEGORY_ID } from '@/domain/school/schoolCategory';
import { useDatabaseWrite } from '@/hooks/records/useDatabaseWrite';
import { useCategoryColor } from '@/hooks/settings/useCategories';
import type { ExamItem, ExamWithPapers } from '@/schemas/school/exam';

import { ExamSummary } from './ExamSummary';

/** The content of an exam's screen or pane. Its checklist saves each change at once. */
export function ExamDetails({ exam }: { exam: ExamWithPapers }) {
    const { t } = useTranslation();
    const color = useCategoryColor(SCHOOL_CATEGORY_ID);
    const runWrite = useDatabaseWrite();

    function saveItems(updateItems: (items: ExamItem[]) => ExamItem[]) {
        return runWrite((transaction) => updateExamItems(transaction, exam.id, updateItems));
    }

    function toggleItem(toggledIndex: number) {
        void saveItems((items) =>
            items.map((item, index) => (index === toggledIndex ? { ...item, packed: !item.packed } : item))
        );
    }

    return (
        <ScrollContent>
            <RowCard>
                <ExamSummary exam={exam} />
            </RowCard>
            <SectionTitle
                title={t('school.exams.items')}
                detail={exam.items.length > 0 ? t('school.exams.packed', countPackedItems(exam)) : undefined}
            />
            <RowCard>
                {exam.items.map(({ text, packed }, index) => (
                    <ChecklistRow
                        key={index}
                        title={text}
                        color={color}
                        isDone={packed}
                        onToggle={() => toggleItem(index)}
                    />
                ))}
                <InlineAddRow
                    key={exam.id}
                    label={t('school.exams.addItem')}
                    onAdd={(text) => saveItems((items) => [...items, { text, packed: false }])}
                />
            </RowCard>
        </ScrollContent>
    );
}

export function EditExamButton({ id }: { id: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="edit-2"
            label={t('school.exams.edit')}
            onPress={() => navigation.navigate('EditExam', { id })}
        />
    );
}
