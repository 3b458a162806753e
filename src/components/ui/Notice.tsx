import { View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
    title?: string;
    text: string;
    icon?: IconName;
    isError?: boolean;
    action?: { label: string; onPress: () => void };
}

/** An inline message about the state of a screen or section, such as offline or read-only. */
export function Notice({ title, text, isError, icon = isError ? 'alert-circle' : 'info', action }: NoticeProps) {
    const styles = useStyles();
    const { hasLargeText } = useFontScale();
    const tone = isError ? 'danger' : 'textMuted';
    return (
        <View style={[styles.notice, isError && styles.error]}>
            <Icon
                name={icon}
                size={16}
                tone={tone}
            />
            <View style={[styles.content, hasLargeText && styles.wrapped]}>
                <View style={styles.texts}>
                    {title && (
                        <Text
                            variant="secondary"
                            weight="medium"
                        >
                            {title}
                        </Text>
                    )}
                    <Text
                        role={isError ? 'alert' : undefined}
                        variant="secondary"
                        tone={tone}
                    >
                        {text}
                    </Text>
                </View>
                {action && (
                    <TextButton
                        {...action}
                        variant="secondary"
                    />
                )}
            </View>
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
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.gap },
    wrapped: { flexWrap: 'wrap' },
    texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 }
}));
