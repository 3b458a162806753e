import { useTranslation } from 'react-i18next';

import { IconHeading } from '@/components/ui/IconHeading';
import { useSignInFlow } from '@/hooks/sync/useSignInFlow';

import { DisplayNameForm } from '../DisplayNameForm';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { OtherAccountStep } from './OtherAccountStep';

export function SignInSteps({ initialEmail, onSignedIn }: { initialEmail: string; onSignedIn: () => void }) {
    const { t } = useTranslation();
    const { step, ...flow } = useSignInFlow(initialEmail, onSignedIn);
    switch (step.name) {
        case 'email':
            return (
                <EmailStep
                    email={step.email}
                    onSubmit={flow.submitEmail}
                />
            );
        case 'code':
            return (
                <CodeStep
                    email={step.email}
                    onSubmit={(code) => flow.submitCode(step.email, code)}
                    onResend={() => flow.submitEmail(step.email)}
                    onEditEmail={() => flow.editEmail(step.email)}
                />
            );
        case 'displayName':
            return (
                <>
                    <IconHeading
                        icon="user"
                        title={t('sync.signIn.name.title')}
                        message={t('sync.signIn.name.message')}
                    />
                    <DisplayNameForm
                        submitLabel={t('sync.signIn.name.submit')}
                        onSubmit={(displayName) => flow.submitName(step.credentials, displayName)}
                    />
                </>
            );
        case 'otherAccount':
            return (
                <OtherAccountStep
                    email={step.credentials.account.email}
                    onChoose={(choice) => flow.finishSignIn(step.credentials, choice)}
                />
            );
    }
}
