import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { PeriodContent } from '@/hooks/school/useTimetableContent';
import type { Day } from '@/schemas/fields';

import { CourseSections } from './CourseSections';
import { PeriodHeader } from './PeriodHeader';

/** The content of a period's screen or pane. */
export function PeriodDetails({ content, initialDay }: { content: PeriodContent; initialDay?: Day }) {
    const navigation = useNavigation();
    const { period } = content;
    return (
        <ScrollContent>
            <Card>
                <PeriodHeader
                    period={period}
                    onEdit={() => navigation.navigate('EditPeriod', { id: period.id })}
                />
            </Card>
            <CourseSections
                content={content}
                initialDay={initialDay}
            />
        </ScrollContent>
    );
}
