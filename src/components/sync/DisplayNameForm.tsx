import { useTranslation } from 'react-i18next';

import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@protocol/account';

import { SingleFieldForm, type SingleFieldFormProps } from './SingleFieldForm';

export function DisplayNameForm(props: Pick<SingleFieldFormProps, 'initialValue' | 'submitLabel' | 'onSubmit'>) {
    const { t } = useTranslation();
    return (
        <SingleFieldForm
            field={{
                label: t('sync.account.displayName'),
                icon: 'user',
                autoComplete: 'name',
                autoCapitalize: 'words'
            }}
            schema={displayNameSchema}
            invalidMessage={t('sync.account.invalidName', { limit: MAX_DISPLAY_NAME_LENGTH })}
            {...props}
        />
    );
}
