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
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { sharing } = useAppServices();
    const showToast = useShowToast();
    const [isOpen, setIsOpen] = useState(false);

    async function invitePeer(inviteCode: string) {
        const { status, displayName } = await sharing.invitePeer(inviteCode);
        setIsOpen(false);
        showToast({ text: t(`sharing.invite.${status}`, { name: displayName }) });
    }

    return (
        <>
            <ListRow
                icon="user-plus"
                iconColor={colors.accent}
                tone="accentText"
                title={t('sharing.invite.title')}
                hasChevron={false}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={t('sharing.invite.title')}
                    onClose={() => setIsOpen(false)}
                >
                    <Text tone="textMuted">{t('sharing.invite.message')}</Text>
                    <SingleFieldForm
                        field={{
                            label: t('sharing.invite.label'),
                            icon: 'hash',
                            autoCapitalize: 'characters',
                            autoComplete: 'off',
                            returnKeyType: 'send'
                        }}
                        schema={inviteCodeSchema}
                        invalidMessage={t('sharing.invite.invalid')}
                        submitLabel={t('sharing.invite.submit')}
                        onSubmit={invitePeer}
                    />
                </Sheet>
            )}
        </>
    );
}
