import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ANNIVERSARY_COLOR } from '@/domain/log/logColors';
import { useAnniversaryGroups } from '@/hooks/log/useAnniversaryGroups';

import { AnniversaryRow } from '../anniversaries/AnniversaryRow';

export function AnniversariesCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const groups = useAnniversaryGroups();
    const occurrence = groups?.upcoming[0] ?? groups?.past[0];

    return (
        <RowCard>
            {occurrence ? (
                <AnniversaryRow
                    occurrence={occurrence}
                    onPress={() => navigation.navigate('Anniversaries')}
                />
            ) : (
                <ListRow
                    icon="gift"
                    iconColor={ANNIVERSARY_COLOR}
                    title={t('log.types.anniversaries')}
                    subtitle={groups && t('log.anniversaries.prompt')}
                    onPress={() => navigation.navigate('NewAnniversary')}
                />
            )}
        </RowCard>
    );
}
