import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/ui/DetailPane';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListColumn } from '@/components/ui/ListColumn';
import { Notice } from '@/components/ui/Notice';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePastExams, useUpcomingExams } from '@/hooks/school/useExams';
import { useLayout } from '@/hooks/ui/useLayout';

import { SchoolFrame } from '../SchoolFrame';

import { ExamCard, NextExamCard } from './ExamCards';
import { EditExamButton, ExamDetails } from './ExamDetails';

export function ExamsSegment() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { hasTwoPanes } = useLayout();
    const upcomingExams = useUpcomingExams();
    const { items: pastExams, loadMore } = usePastExams();
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const addAction = { label: t('school.exams.new'), onPress: () => navigation.navigate('NewExam') };

    if (!upcomingExams || !pastExams) {
        return <SchoolFrame segment="exams" />;
    }
    // The two lists refresh separately, so an exam whose date changes can briefly be in both.
    const exams = uniqBy([...upcomingExams, ...pastExams], 'id');
    const selectedExam = exams.find(({ id }) => id === selectedId) ?? exams[0];
    if (!selectedExam) {
        return (
            <SchoolFrame segment="exams">
                <EmptyState
                    icon="award"
                    title={t('school.exams.empty.title')}
                    message={t('school.exams.empty.message')}
                    action={{ ...addAction, icon: 'plus' }}
                />
            </SchoolFrame>
        );
    }

    const detail = (
        <DetailPane
            title={t('school.exams.tag')}
            actions={<EditExamButton id={selectedExam.id} />}
        >
            <ExamDetails exam={selectedExam} />
        </DetailPane>
    );
    const openExam = (id: string) => (hasTwoPanes ? setSelectedId(id) : navigation.navigate('Exam', { id }));

    return (
        <SchoolFrame
            segment="exams"
            addButton={addAction}
            detail={detail}
        >
            <ScreenList
                data={exams}
                keyExtractor={({ id }) => id}
                renderItem={({ item: exam, index }) => {
                    // The second pane already shows an exam in full.
                    const CardComponent = exam === upcomingExams[0] && !hasTwoPanes ? NextExamCard : ExamCard;
                    return (
                        <ListColumn>
                            {index === 0 && upcomingExams.length === 0 && (
                                <Notice
                                    icon="check"
                                    text={t('school.exams.noneUpcoming')}
                                />
                            )}
                            {exam === upcomingExams[0] && hasTwoPanes && (
                                <SectionTitle title={t('school.exams.next')} />
                            )}
                            {exam === upcomingExams[1] && <SectionTitle title={t('school.exams.later')} />}
                            {exam === pastExams[0] && <SectionTitle title={t('school.exams.past')} />}
                            <CardComponent
                                exam={exam}
                                isSelected={hasTwoPanes && exam === selectedExam}
                                onPress={() => openExam(exam.id)}
                            />
                        </ListColumn>
                    );
                }}
                onEndReached={loadMore}
            />
        </SchoolFrame>
    );
}
