import { useTranslation } from 'react-i18next';

import { logError } from '@/lib/logError';

import { useShowToast } from './useShowToast';

/** Returns a function that starts `action` and, if it fails, logs it as `operation` and shows an error. */
export function useRunAction(): (operation: string, action: () => Promise<unknown>) => void {
    const { t } = useTranslation();
    const showToast = useShowToast();
    return (operation, action) => {
        action().catch((error) => {
            logError(operation, error);
            showToast({ text: t('common.errors.actionFailed'), isError: true });
        });
    };
}
