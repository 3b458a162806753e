import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/app/AppMark';
import { PlanPicker } from '@/components/premium/PlanPicker';
import { PlanStatus } from '@/components/premium/PlanStatus';
import { PremiumBenefits } from '@/components/premium/PremiumBenefits';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/constants/layout';
import { useIsPremium } from '@/hooks/premium/usePremium';
import { useAppServices } from '@/hooks/useAppServices';
import { joinDetails } from '@/lib/joinDetails';
import type { Plan } from '@/schemas/premium/entitlement';
import type { PurchaseOutcome } from '@/services/premium/Purchases';

export function PremiumScreen() {
    const { t } = useTranslation();
    const { purchases } = useAppServices().premium;
    const isPremium = useIsPremium();
    const [chosenPlan, setChosenPlan] = useState<Plan>('annual');
    const productsQuery = useQuery({
        queryKey: ['products'],
        queryFn: purchases.listProducts,
        enabled: !isPremium,
        refetchOnWindowFocus: false
    });
    const {
        mutate: runStoreRequest,
        data: outcome,
        isPending
    } = useMutation({ mutationFn: (request: () => Promise<PurchaseOutcome>) => request() });

    const products = productsQuery.isFetching ? undefined : productsQuery.data;
    const offeredProducts = Array.isArray(products) && !isPremium ? products : [];
    const selectedProduct = offeredProducts.find(({ plan }) => plan === chosenPlan) ?? offeredProducts[0];
    const selectedPlan = selectedProduct?.plan;
    const canRestore = !isPremium && (selectedPlan !== undefined || typeof products === 'string');

    const footer = (
        <ScreenFooter>
            {outcome && outcome !== 'granted' && !isPremium && (
                <Notice
                    isError={outcome === 'failed' || outcome === 'timedOut'}
                    text={t(`premium.outcomes.${outcome}`)}
                />
            )}
            {selectedProduct && (
                <Text
                    variant="secondary"
                    tone="textMuted"
                    style={styles.centered}
                >
                    {joinDetails(selectedProduct.price, t(`premium.terms.${selectedProduct.plan}`))}
                </Text>
            )}
            {selectedPlan && (
                <Button
                    label={t(isPending ? 'premium.waiting' : 'premium.buy')}
                    isBusy={isPending}
                    onPress={() => runStoreRequest(() => purchases.purchasePlan(selectedPlan))}
                />
            )}
        </ScreenFooter>
    );

    return (
        <StackScreen
            leaveControl="close"
            actions={
                canRestore && (
                    <TextButton
                        label={t('premium.restore')}
                        isDisabled={isPending}
                        onPress={() => runStoreRequest(purchases.restorePurchases)}
                    />
                )
            }
            footer={footer}
        >
            <ScrollContent
                maxWidth={sizes.maxFormWidth}
                bottomClearance={spacing.gutter}
            >
                <View style={styles.heading}>
                    <AppMark size={68} />
                    <Text
                        role="heading"
                        variant="display"
                        style={[styles.centered, styles.name]}
                    >
                        {t('premium.name')}
                    </Text>
                    <Text
                        tone="textMuted"
                        style={styles.centered}
                    >
                        {t(isPremium ? 'premium.thanks' : 'premium.alwaysFree')}
                    </Text>
                </View>
                <PlanStatus />
                <PremiumBenefits />
                {!isPremium && (
                    <PlanPicker
                        products={products}
                        selectedPlan={selectedPlan}
                        isDisabled={isPending}
                        onSelect={setChosenPlan}
                        onRetry={() => void productsQuery.refetch()}
                    />
                )}
            </ScrollContent>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: 'center', paddingBottom: spacing.small },
    name: { marginTop: spacing.gap },
    centered: { textAlign: 'center' }
});
