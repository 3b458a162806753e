import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';

export function LogScreen() {
    const { t } = useTranslation();
    return (
        <TabScreen title={t('log.title')}>
            <EmptyState
                icon="activity"
                title={t('log.title')}
                message={t('log.prompts.weight')}
            />
        </TabScreen>
    );
}
