import { useTranslation } from 'react-i18next';

import { IconHeading } from '@/components/ui/IconHeading';
import { Notice } from '@/components/ui/Notice';
import { emailSchema } from '@protocol/account';

import { SingleFieldForm } from '../SingleFieldForm';

export function EmailStep({ email, onSubmit }: { email: string; onSubmit: (email: string) => Promise<void> }) {
    const { t } = useTranslation();
    return (
        <>
            <IconHeading
                icon="cloud"
                title={t('sync.signIn.email.title')}
                message={t('sync.signIn.email.message')}
            />
            <SingleFieldForm
                field={{
                    label: t('sync.signIn.email.label'),
                    icon: 'mail',
                    inputMode: 'email',
                    autoComplete: 'email',
                    autoCapitalize: 'none',
                    returnKeyType: 'send'
                }}
                initialValue={email}
                schema={emailSchema}
                invalidMessage={t('sync.signIn.email.invalid')}
                submitLabel={t('sync.signIn.email.submit')}
                onSubmit={onSubmit}
            />
            <Notice
                icon="smartphone"
                text={t('sync.signIn.email.hint')}
            />
        </>
    );
}
