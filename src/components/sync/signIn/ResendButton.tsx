import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { SECOND_MS } from '@/constants/time';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendButton({ onResend }: { onResend: () => Promise<void> }) {
    const { t } = useTranslation();
    const { clock } = useAppServices().platform;
    const showToast = useShowToast();
    // Timers pause while the user is in their mail app, so the countdown follows the clock.
    const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
    const [sentTime, setSentTime] = useState(currentTime);
    const seconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, currentTime - sentTime)) / SECOND_MS);
    const isCountingDown = seconds > 0;

    useEffect(() => {
        if (isCountingDown) {
            const timer = setInterval(() => setCurrentTime(clock.getCurrentTime()), SECOND_MS);
            return () => clearInterval(timer);
        }
    }, [clock, isCountingDown]);

    async function resendCode() {
        await onResend();
        setSentTime(clock.getCurrentTime());
        showToast({ text: t('sync.signIn.code.resent') });
    }

    const { runAction, isPending } = useServerAction(resendCode, { showsErrorToast: true });
    return (
        <TextButton
            label={isCountingDown ? t('sync.signIn.code.resendCountdown', { seconds }) : t('sync.signIn.code.resend')}
            tone={isCountingDown ? 'text' : 'accentText'}
            isDisabled={isCountingDown || isPending}
            onPress={() => runAction()}
        />
    );
}
