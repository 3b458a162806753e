import { useEffect, useState } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import type { PremiumSettings } from '@/schemas/premium/premiumSettings';

import { useIsPremium, usePremium } from './usePremium';

/** A setting that needs Premium. Without it, choosing a value only previews it for as long as the caller is mounted. */
export function usePremiumChoice<Key extends 'colorTheme' | 'widgetDesign'>(key: Key) {
    const { settingsStore } = useAppServices().premium;
    const isPremium = useIsPremium();
    const appliedValue: PremiumSettings[Key] = usePremium((state) => state[key]);
    const [chosenValue, setChosenValue] = useState<PremiumSettings[Key] | null>(null);

    // Also applies a previewed value when a purchase unlocks it.
    useEffect(() => {
        if (isPremium && chosenValue) {
            settingsStore.setState({ [key]: chosenValue });
        }
    }, [chosenValue, isPremium, key, settingsStore]);

    return {
        value: chosenValue ?? appliedValue,
        chooseValue: (value: PremiumSettings[Key]) => setChosenValue(value),
        isLocked: (value: PremiumSettings[Key]) => !isPremium && value !== appliedValue
    };
}
