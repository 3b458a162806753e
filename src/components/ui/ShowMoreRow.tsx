import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';

export function ShowMoreRow({ onPress }: { onPress: () => void }) {
    const { t } = useTranslation();
    return (
        <ActionRow
            icon="chevron-down"
            label={t('common.showMore')}
            onPress={onPress}
        />
    );
}
