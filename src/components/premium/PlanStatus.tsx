import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/domain/dates/dateLabels';
import { convertInstantToLocal } from '@/domain/dates/timeZones';
import { usePremium } from '@/hooks/premium/usePremium';
import { useTheme } from '@/hooks/ui/useTheme';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { joinDetails } from '@/lib/joinDetails';

/** The active or lapsed plan. Renders nothing for a user who never had one. */
export function PlanStatus() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const today = useToday();
    const timeZone = useTimeZone();
    const { status, entitlement } = usePremium((state) => state);
    const { premium: plan, premiumExpires } = entitlement;
    if (plan === 'none') {
        return null;
    }
    const day = premiumExpires && formatDate(convertInstantToLocal(premiumExpires, timeZone).day, today);
    if (day && status === 'lapsed') {
        return (
            <Notice
                icon="clock"
                text={t('premium.lapsed', { day })}
            />
        );
    }
    return (
        <RowCard>
            <ListRow
                icon="check"
                iconColor={colors.accent}
                title={t('premium.active.title')}
                subtitle={joinDetails(
                    t(`premium.plans.${plan}`),
                    day ? t('premium.active.until', { day }) : t('premium.active.lifetime')
                )}
            />
        </RowCard>
    );
}
