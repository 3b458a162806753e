import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '@/components/app/AppMark';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/sync/useSession';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const PADDING = 20;
const MARK_SIZE = 44;

export function DrawerBanner() {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const { status, account } = useSession();

    return (
        <View style={[styles.banner, { paddingTop: insets.top, paddingLeft: insets.left }]}>
            <Touchable
                onPress={() => navigation.navigate(status === 'active' ? 'Account' : 'SignIn')}
                style={styles.button}
            >
                {account ? (
                    <Avatar
                        userId={account.userId}
                        name={account.displayName}
                        size={MARK_SIZE}
                    />
                ) : (
                    <AppMark size={MARK_SIZE} />
                )}
                <View style={styles.texts}>
                    <Text
                        numberOfLines={1}
                        variant="heading"
                        tone="onFill"
                    >
                        {account?.displayName ?? t('common.appName')}
                    </Text>
                    <Text
                        numberOfLines={2}
                        variant="secondary"
                        tone="onFill"
                    >
                        {status === 'active' ? account?.email : t(`sync.status.${status}`)}
                    </Text>
                </View>
            </Touchable>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    banner: { backgroundColor: colors.drawerHeaderBackground },
    button: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: PADDING },
    texts: { flex: 1 }
}));
