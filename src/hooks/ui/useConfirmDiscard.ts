import { useTranslation } from 'react-i18next';

import { useRequestConfirmation } from './useRequestConfirmation';

/** Returns a function that asks whether to discard unsaved input and calls `onDiscard` if so. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
    const { t } = useTranslation();
    const requestConfirmation = useRequestConfirmation();
    return (onDiscard) =>
        requestConfirmation({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
            isDestructive: true,
            onConfirm: onDiscard
        });
}
