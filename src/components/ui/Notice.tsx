import { View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
    text: string;
    icon?: IconName;
    isError?: boolean;
    action?: { label: string; onPress: () => void };
}

/** An inline message about the state of a screen or section, such as offline or read-only. */
export function Notice({ text, isError, icon = isError ? 'alert-circle' : 'info', action }: NoticeProps) {
    const styles = useStyles();
    const tone = isError ? 'danger' : 'textMuted';
    return (
        <View style={[styles.notice, isError && styles.error]}>
            <Icon
                name={icon}
                size={16}
                tone={tone}
            />
            <Text
                role={isError ? 'alert' : undefined}
                variant="secondary"
                tone={tone}
                style={styles.text}
            >
                {text}
            </Text>
            {action && (
                <TextButton
                    {...action}
                    variant="secondary"
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        borderRadius: radii.field,
        backgroundColor: colors.surfaceMuted
    },
    error: { backgroundColor: colors.dangerSoft },
    text: { flex: 1, paddingVertical: 12 }
}));
