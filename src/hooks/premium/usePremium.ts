import { useStore } from 'zustand';

import type { PremiumState } from '@/domain/premium/resolvePremiumState';
import { useAppServices } from '@/hooks/useAppServices';

/** Returns a part of the premium state that is in effect now. */
export function usePremium<Value>(selectValue: (state: PremiumState) => Value): Value {
    return useStore(useAppServices().premium.stateStore, selectValue);
}

export function useIsPremium(): boolean {
    return usePremium(({ status }) => status === 'active');
}
