import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the user leaves a screen that `hasUnsavedChanges`. Call `releaseGuard` before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { releaseGuard: () => void } {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    const isReleased = useRef(false);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        const leaveScreen = () => navigation.dispatch(data.action);
        if (isReleased.current) {
            leaveScreen();
        } else {
            confirmDiscard(leaveScreen);
        }
    });

    return {
        releaseGuard() {
            isReleased.current = true;
        }
    };
}
