import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useRunAction } from '@/hooks/ui/useRunAction';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';

export function InviteCodeCard({ code }: { code: string }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { copyText, shareText } = useAppServices().platform.documentExchange;
    const runAction = useRunAction();
    const showToast = useShowToast();

    async function copyCode() {
        await copyText(code);
        showToast({ text: t('sharing.code.copied') });
    }

    return (
        <Card style={styles.card}>
            <View style={styles.panel}>
                <Text
                    variant="secondary"
                    weight="medium"
                    tone="accentText"
                >
                    {t('sharing.code.title')}
                </Text>
                <Text
                    selectable
                    isCompact
                    variant="display"
                    style={styles.code}
                >
                    {code}
                </Text>
            </View>
            <Text
                variant="secondary"
                tone="textMuted"
                style={styles.hint}
            >
                {t('sharing.code.hint')}
            </Text>
            <ButtonRow>
                <Button
                    variant="secondary"
                    icon="copy"
                    label={t('sharing.code.copy')}
                    onPress={() => runAction('Copying the invite code', copyCode)}
                />
                {shareText && (
                    <Button
                        variant="secondary"
                        icon="share"
                        label={t('sharing.code.share')}
                        onPress={() =>
                            runAction('Sharing the invite code', () => shareText(t('sharing.code.message', { code })))
                        }
                    />
                )}
            </ButtonRow>
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { gap: spacing.gap },
    panel: {
        alignItems: 'center',
        paddingVertical: spacing.card,
        borderRadius: radii.field,
        backgroundColor: colors.accentSoft
    },
    code: { letterSpacing: 3 },
    hint: { textAlign: 'center' }
}));
