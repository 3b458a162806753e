import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';

export function SchoolScreen() {
    const { t } = useTranslation();
    return (
        <TabScreen title={t('school.title')}>
            <EmptyState
                icon="book-open"
                title={t('school.empty.title')}
                message={t('school.empty.message')}
            />
        </TabScreen>
    );
}
