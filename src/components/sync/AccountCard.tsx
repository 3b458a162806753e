import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useAppServices } from '@/hooks/useAppServices';
import type { SessionAccount } from '@/services/sync/account/Session';

import { DisplayNameForm } from './DisplayNameForm';

export function AccountCard({ account }: { account: SessionAccount }) {
    const { t } = useTranslation();
    const { sync } = useAppServices();
    const [isRenaming, setIsRenaming] = useState(false);

    async function renameAccount(displayName: string) {
        await sync.account.renameAccount(displayName);
        setIsRenaming(false);
    }

    return (
        <Card style={styles.card}>
            <Avatar
                userId={account.userId}
                name={account.displayName}
                size={56}
            />
            <View style={styles.texts}>
                <Text variant="heading">{account.displayName}</Text>
                <Text
                    variant="secondary"
                    tone="textMuted"
                >
                    {account.email}
                </Text>
            </View>
            <IconButton
                icon="edit-2"
                label={t('sync.account.rename')}
                onPress={() => setIsRenaming(true)}
            />
            {isRenaming && (
                <Sheet
                    title={t('sync.account.rename')}
                    onClose={() => setIsRenaming(false)}
                >
                    <DisplayNameForm
                        initialValue={account.displayName}
                        submitLabel={t('common.save')}
                        onSubmit={renameAccount}
                    />
                </Sheet>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
    texts: { flex: 1 }
});
