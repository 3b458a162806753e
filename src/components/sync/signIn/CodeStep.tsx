import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconHeading } from '@/components/ui/IconHeading';
import { TextButton } from '@/components/ui/TextButton';
import { useServerAction } from '@/hooks/sync/useServerAction';
import { SIGN_IN_CODE_LENGTH } from '@protocol/account';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
    email: string;
    onSubmit: (code: string) => Promise<void>;
    onResend: () => Promise<void>;
    onEditEmail: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onEditEmail }: CodeStepProps) {
    const { t } = useTranslation();
    const [code, setCode] = useState('');
    const { runAction, isPending, errorMessage, clearError } = useServerAction(onSubmit);

    function changeCode(newCode: string) {
        if (newCode === code) {
            return;
        }
        setCode(newCode);
        clearError();
        if (newCode.length === SIGN_IN_CODE_LENGTH) {
            runAction(newCode);
        }
    }

    async function resendCode() {
        await onResend();
        changeCode('');
    }

    return (
        <>
            <IconHeading
                icon="mail"
                title={t('sync.signIn.code.title')}
                message={t('sync.signIn.code.message', { email })}
            />
            <CodeField
                code={code}
                isInvalid={errorMessage !== undefined}
                onChange={changeCode}
            />
            <FieldError message={errorMessage} />
            <Button
                label={t('sync.signIn.code.submit')}
                isDisabled={code.length < SIGN_IN_CODE_LENGTH}
                isBusy={isPending}
                onPress={() => runAction(code)}
            />
            <View>
                <ResendButton onResend={resendCode} />
                <TextButton
                    label={t('sync.signIn.code.changeEmail')}
                    onPress={onEditEmail}
                />
            </View>
        </>
    );
}
