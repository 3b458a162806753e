import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from './Haptics';

export const systemHaptics: Haptics = {
    playSelection: () => void selectionAsync(),
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Light)
};
