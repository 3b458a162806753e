import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import type { ReceivedTimetable } from '@/database/sharing/receivedShareRepository';

import { SchoolFrame } from '../SchoolFrame';
import { PeriodHeader } from '../period/PeriodHeader';

import { TimetableWeek } from './TimetableWeek';

/** A connected person's timetable, which is read-only and has no attendance or assignments. */
export function ReceivedTimetableView({ received, picker }: { received: ReceivedTimetable; picker: ReactNode }) {
    const { timetable, periods, ownerName } = received;
    const { t } = useTranslation();
    const [selectedPeriodId, setSelectedPeriodId] = useState<string | null>(null);
    const period = periods.find(({ id }) => id === selectedPeriodId);
    const readOnlyNotice = (
        <Notice
            icon="lock"
            text={t('sharing.readOnly', { name: ownerName })}
        />
    );

    return (
        <SchoolFrame segment="timetable">
            <ScrollContent bottomClearance={spacing.gutter}>
                {picker}
                <TimetableWeek
                    key={timetable.id}
                    timetable={timetable}
                    periods={periods}
                    selectedPeriodId={selectedPeriodId}
                    onOpenPeriod={({ id }) => setSelectedPeriodId(id)}
                />
                {readOnlyNotice}
            </ScrollContent>
            {period && (
                <Sheet
                    title={period.subject}
                    header={<PeriodHeader period={period} />}
                    onClose={() => setSelectedPeriodId(null)}
                >
                    {readOnlyNotice}
                </Sheet>
            )}
        </SchoolFrame>
    );
}
