import { useState } from 'react';

import { useAppServices } from '@/hooks/useAppServices';
import type { LocalDataChoice } from '@/services/sync/account/AccountService';
import type { Credentials } from '@/services/sync/account/Session';

type SignInStep =
    { name: 'email' | 'code'; email: string } | { name: 'displayName' | 'otherAccount'; credentials: Credentials };

/** The steps of signing in. A step that is not needed is skipped, and a failed one rejects and stays. */
export function useSignInFlow(initialEmail: string, onSignedIn: () => void) {
    const { account } = useAppServices().sync;
    const [step, setStep] = useState<SignInStep>({ name: 'email', email: initialEmail });

    async function finishSignIn(credentials: Credentials, localDataChoice: LocalDataChoice) {
        await account.signIn(credentials, localDataChoice);
        onSignedIn();
    }

    async function continueSignIn(credentials: Credentials) {
        if (credentials.account.displayName === '') {
            setStep({ name: 'displayName', credentials });
        } else if (await account.hasOtherAccountData(credentials.account.userId)) {
            setStep({ name: 'otherAccount', credentials });
        } else {
            await finishSignIn(credentials, 'add');
        }
    }

    return {
        step,
        finishSignIn,
        editEmail: (email: string) => setStep({ name: 'email', email }),
        submitEmail: async (email: string) => {
            await account.requestCode(email);
            setStep({ name: 'code', email });
        },
        submitCode: async (email: string, code: string) => continueSignIn(await account.verifyCode(email, code)),
        submitName: async (credentials: Credentials, displayName: string) =>
            continueSignIn(await account.setInitialName(credentials, displayName))
    };
}
