import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/sync/SignInPrompt';
import { SignInSteps } from '@/components/sync/signIn/SignInSteps';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSession } from '@/hooks/sync/useSession';

const MAX_WIDTH = 420;
/** Keeps the error and the button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { status, account } = useSession();

    function closeScreen() {
        // The user can leave while the last request is under way.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <StackScreen
            title={t('sync.signIn.title')}
            leaveControl="close"
        >
            <ScrollContent
                maxWidth={MAX_WIDTH}
                bottomClearance={KEYBOARD_CLEARANCE}
            >
                {status === 'unavailable' && <SignInPrompt />}
                {status === 'active' && (
                    <EmptyState
                        icon="check"
                        title={t('sync.signIn.done')}
                        message={account?.email ?? ''}
                        action={{ label: t('common.done'), onPress: closeScreen }}
                    />
                )}
                {(status === 'signedOut' || status === 'expired') && (
                    <SignInSteps
                        initialEmail={account?.email ?? ''}
                        onSignedIn={closeScreen}
                    />
                )}
            </ScrollContent>
        </StackScreen>
    );
}
