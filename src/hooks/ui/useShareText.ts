import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/useAppServices';

import { useRunAction } from './useRunAction';
import { useShowToast } from './useShowToast';

/** `shareOrCopyText` opens the share sheet if `canShare`, and otherwise copies the text and says so. */
export function useShareText() {
    const { t } = useTranslation();
    const { shareText, copyText } = useAppServices().platform.documentExchange;
    const runAction = useRunAction();
    const showToast = useShowToast();

    async function copyAndConfirm(text: string) {
        await copyText(text);
        showToast({ text: t('common.copied') });
    }

    return {
        canShare: shareText !== null,
        shareOrCopyText: (text: string) => runAction('Sharing text', () => (shareText ?? copyAndConfirm)(text))
    };
}
