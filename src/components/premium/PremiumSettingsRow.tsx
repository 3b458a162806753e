import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { palette } from '@/constants/palette';
import type { PremiumState } from '@/domain/premium/resolvePremiumState';
import { usePremium } from '@/hooks/premium/usePremium';
import { i18n } from '@/lib/i18n';

function describePlan({ status, entitlement: { premium: plan } }: PremiumState): string | undefined {
    if (plan === 'none') {
        return undefined;
    }
    return i18n.t(status === 'active' ? `premium.plans.${plan}` : 'premium.ended');
}

export function PremiumSettingsRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListRow
            icon="star"
            iconColor={palette.amber}
            title={t('premium.title')}
            value={usePremium(describePlan)}
            onPress={() => navigation.navigate('Premium')}
        />
    );
}
