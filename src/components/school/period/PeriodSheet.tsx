import { useNavigation } from '@react-navigation/native';

import { Sheet } from '@/components/ui/Sheet';
import type { PeriodContent } from '@/hooks/school/useTimetableContent';

import { CourseSections } from './CourseSections';
import { PeriodHeader } from './PeriodHeader';

export function PeriodSheet({ content, onClose }: { content: PeriodContent; onClose: () => void }) {
    const navigation = useNavigation();
    const { period } = content;

    function openEditor() {
        onClose();
        navigation.navigate('EditPeriod', { id: period.id });
    }

    return (
        <Sheet
            title={period.subject}
            header={
                <PeriodHeader
                    period={period}
                    onEdit={openEditor}
                />
            }
            onClose={onClose}
        >
            <CourseSections content={content} />
        </Sheet>
    );
}
