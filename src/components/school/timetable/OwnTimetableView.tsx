import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/layout';
import type { TimetableContent } from '@/database/school/timetableRepository';
import { useLayout } from '@/hooks/ui/useLayout';

import { SchoolFrame } from '../SchoolFrame';
import { NextAssignments } from '../assignments/NextAssignments';
import { PeriodPane } from '../period/PeriodPane';
import { PeriodSheet } from '../period/PeriodSheet';

import { ShareTimetableButton } from './ShareTimetableButton';
import { TimetableMenu } from './TimetableMenu';
import { TimetableWeek } from './TimetableWeek';

export function OwnTimetableView({ content, picker }: { content: TimetableContent; picker: ReactNode }) {
    const { timetable, periods, assignments } = content;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { hasTwoPanes } = useLayout();
    const isFocused = useIsFocused();
    const [selectedPeriodId, setSelectedPeriodId] = useState<string | null>(null);
    const period = periods.find(({ id }) => id === selectedPeriodId);
    const periodContent = period && { ...content, period };

    const actions = (
        <>
            <ShareTimetableButton id={timetable.id} />
            <TimetableMenu timetable={timetable} />
        </>
    );

    return (
        <SchoolFrame
            segment="timetable"
            actions={actions}
            detail={<PeriodPane content={periodContent} />}
        >
            <ScrollContent bottomClearance={spacing.gutter}>
                {picker}
                {periods.length === 0 && <Notice text={t('school.timetable.hint')} />}
                <TimetableWeek
                    key={timetable.id}
                    timetable={timetable}
                    periods={periods}
                    selectedPeriodId={selectedPeriodId}
                    onOpenPeriod={({ id }) => setSelectedPeriodId(id)}
                    onAddPeriod={(cell) => navigation.navigate('NewPeriod', { ...cell, timetableId: timetable.id })}
                />
                <NextAssignments
                    assignments={assignments}
                    onOpen={({ periodId }) => setSelectedPeriodId(periodId)}
                />
            </ScrollContent>
            {periodContent && isFocused && !hasTwoPanes && (
                <PeriodSheet
                    content={periodContent}
                    onClose={() => setSelectedPeriodId(null)}
                />
            )}
        </SchoolFrame>
    );
}
