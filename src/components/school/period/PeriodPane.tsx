import { useTranslation } from 'react-i18next';

import { DetailPane } from '@/components/ui/DetailPane';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PeriodContent } from '@/hooks/school/useTimetableContent';

import { PeriodDetails } from './PeriodDetails';

export function PeriodPane({ content }: { content: PeriodContent | undefined }) {
    const { t } = useTranslation();
    return (
        <DetailPane title={t('school.period.tag')}>
            {content ? (
                <PeriodDetails content={content} />
            ) : (
                <EmptyState
                    icon="book-open"
                    title={t('school.period.noSelection.title')}
                    message={t('school.period.noSelection.message')}
                />
            )}
        </DetailPane>
    );
}
