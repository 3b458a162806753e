import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SingleFieldForm } from '@/components/sync/SingleFieldForm';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useTheme } from '@/hooks/ui/useTheme';
import { useAppServices } from '@/hooks/useAppServices';
import { inviteCodeSchema } from '@protocol/sharing';

export function InviteRow() {
    const { t } = useTranslation(undefined, { keyPrefix: 'sharing.invite' });
    const { colors } = useTheme();
    const { sharing } = useAppServices();
    const showToast = useShowToast();
    const [isOpen, setIsOpen] = useState(false);

    async function invitePeer(inviteCode: string) {
        const { status, displayName } = await sharing.invitePeer(inviteCode);
        setIsOpen(false);
        showToast({ text: t(status, { name: displayName }) });
    }

    return (
        <>
            <ListRow
                icon="user-plus"
                iconColor={colors.accent}
                tone="accentText"
                title={t('title')}
                hasChevron={false}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={t('title')}
                    onClose={() => setIsOpen(false)}
                >
                    <Text tone="textMuted">{t('message')}</Text>
                    <SingleFieldForm
                        field={{
                            label: t('label'),
                            icon: 'hash',
                            autoCapitalize: 'characters',
                            autoComplete: 'off',
                            returnKeyType: 'send'
                        }}
                        schema={inviteCodeSchema}
                        invalidMessage={t('invalid')}
                        submitLabel={t('submit')}
                        onSubmit={invitePeer}
                    />
                </Sheet>
            )}
        </>
    );
}
