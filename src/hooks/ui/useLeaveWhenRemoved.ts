import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Closes a detail screen whose `item` becomes null after it was shown, as after an edit that replaces it.
 * Returns true only for an item that never existed, for which the caller shows `NotFoundScreen`.
 */
export function useLeaveWhenRemoved(item: object | null | undefined): boolean {
    const navigation = useNavigation();
    const [wasShown, setWasShown] = useState(false);
    if (item && !wasShown) {
        setWasShown(true);
    }
    const isRemoved = wasShown && item === null;
    useFocusEffect(
        useCallback(() => {
            if (isRemoved) {
                navigation.goBack();
            }
        }, [isRemoved, navigation])
    );
    return item === null && !wasShown;
}
