import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PeriodDetails } from '@/components/school/period/PeriodDetails';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePeriodContent } from '@/hooks/school/useTimetableContent';
import { useLeaveWhenRemoved } from '@/hooks/ui/useLeaveWhenRemoved';
import { type Day, daySchema } from '@/schemas/fields';

export function PeriodScreen({ route: { params } }: StaticScreenProps<{ id: string; day?: Day }>) {
    const { t } = useTranslation();
    const content = usePeriodContent(params.id);
    const isMissing = useLeaveWhenRemoved(content);
    if (!content) {
        return isMissing ? <NotFoundScreen /> : null;
    }
    return (
        <StackScreen title={t('school.period.tag')}>
            <PeriodDetails
                content={content}
                initialDay={daySchema.safeParse(params.day).data}
            />
        </StackScreen>
    );
}
