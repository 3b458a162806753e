import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ListColumn } from '@/components/ui/ListColumn';
import { sizes, spacing } from '@/constants/layout';

/** Holds a screen's main button above the home bar. */
export function ScreenFooter({ children }: PropsWithChildren) {
    const insets = useSafeAreaInsets();
    return <ListColumn style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>{children}</ListColumn>;
}

export function UnlockFooter() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ScreenFooter>
            <Button
                icon="unlock"
                label={t('premium.unlock')}
                onPress={() => navigation.navigate('Premium', undefined, { pop: true })}
            />
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    footer: { maxWidth: sizes.maxFormWidth, paddingTop: spacing.small }
});
