import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Product } from '@/platform/billing/Billing';
import type { Plan } from '@/schemas/premium/entitlement';
import type { StoreFailure } from '@/services/premium/Purchases';

interface PlanPickerProps {
    /** Undefined while loading. */
    products: Product[] | StoreFailure | undefined;
    selectedPlan: Plan | undefined;
    isDisabled: boolean;
    onSelect: (plan: Plan) => void;
    onRetry: () => void;
}

export function PlanPicker({ products, selectedPlan, isDisabled, onSelect, onRetry }: PlanPickerProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();

    if (products === undefined) {
        return (
            <ActivityIndicator
                aria-label={t('premium.waiting')}
                color={colors.accentText}
                style={styles.spinner}
            />
        );
    }
    if (typeof products === 'string') {
        return (
            <Notice
                isError
                text={t('premium.pricesFailed')}
                action={{ label: t('common.retry'), onPress: onRetry }}
            />
        );
    }
    if (products.length === 0) {
        return <Notice text={t('premium.unavailable')} />;
    }
    return (
        <View
            role="radiogroup"
            aria-label={t('premium.planLabel')}
            style={styles.plans}
        >
            {products.map(({ plan, price }) => {
                const isSelected = plan === selectedPlan;
                return (
                    <Touchable
                        key={plan}
                        role="radio"
                        aria-checked={isSelected}
                        disabled={isDisabled}
                        onPress={() => onSelect(plan)}
                        style={[styles.plan, isSelected && styles.selected]}
                    >
                        <CheckCircle
                            isChecked={isSelected}
                            color={isSelected ? colors.accent : colors.borderStrong}
                        />
                        <View style={styles.texts}>
                            <Text>{t(`premium.plans.${plan}`)}</Text>
                            <Text
                                variant="secondary"
                                tone="textMuted"
                            >
                                {t(`premium.terms.${plan}`)}
                            </Text>
                        </View>
                        <Text variant="heading">{price}</Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    spinner: { padding: spacing.section },
    plans: { gap: spacing.gap, paddingTop: spacing.small },
    plan: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 12,
        paddingHorizontal: spacing.card,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
    texts: { flex: 1 }
}));
