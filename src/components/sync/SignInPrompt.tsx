import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useSession } from '@/hooks/sync/useSession';

interface SignInPromptProps {
    icon?: IconName;
    title?: string;
    message?: string;
}

/** Fills a screen that needs an account while there is none. */
export function SignInPrompt({ icon = 'cloud', title, message }: SignInPromptProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (useSession().status === 'unavailable') {
        return (
            <EmptyState
                icon="cloud-off"
                title={t('sync.status.unavailable')}
                message={t('sync.detail.unavailable')}
            />
        );
    }
    return (
        <EmptyState
            icon={icon}
            title={title ?? t('sync.status.signedOut')}
            message={message ?? t('sync.detail.signedOut')}
            action={{ label: t('sync.signIn.title'), icon: 'log-in', onPress: () => navigation.navigate('SignIn') }}
        />
    );
}
