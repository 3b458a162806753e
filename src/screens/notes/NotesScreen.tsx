import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';

export function NotesScreen() {
    const { t } = useTranslation();
    return (
        <TabScreen title={t('notes.title')}>
            <EmptyState
                icon="file-text"
                title={t('notes.empty.title')}
                message={t('notes.empty.message')}
            />
        </TabScreen>
    );
}
